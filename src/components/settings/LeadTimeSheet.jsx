import { useState } from 'react';

import { useUpdateNotificationPrefs } from '../../hooks/notifications/useNotifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { pluralize } from '../../utils/text';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { OfflineNotice } from '../OfflineNotice';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

const MIN_LEAD_HOURS = 1;
const MAX_LEAD_HOURS = 48;
const PRESET_OPTIONS = [2, 6, 12, 24, 48].map((hours) => ({ value: hours, label: `${hours} h` }));

/** Edits the `reminderLeadHours` of `prefs`. It is open while mounted. */
export function LeadTimeSheet({ prefs, onClose }) {
  const isOnline = useIsOnline();
  const updateMutation = useUpdateNotificationPrefs();
  const [leadHours, setLeadHours] = useState(prefs.reminderLeadHours);

  function saveLeadTime() {
    updateMutation.mutate({ ...prefs, reminderLeadHours: leadHours }, { onSuccess: onClose });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Remind me"
      subtitle="From 1 to 48 hours before a booking starts."
    >
      <Stepper
        value={leadHours}
        valueLabel={pluralize(leadHours, 'hour')}
        min={MIN_LEAD_HOURS}
        max={MAX_LEAD_HOURS}
        decrementLabel="One hour less"
        incrementLabel="One hour more"
        onChange={setLeadHours}
      />
      <SegmentedControl
        label="Common times"
        options={PRESET_OPTIONS}
        value={leadHours}
        onChange={setLeadHours}
      />
      <ErrorNotice error={updateMutation.error} />
      <OfflineNotice message="Saving needs a connection." />
      <Button
        label="Save"
        isLoading={updateMutation.isPending}
        isDisabled={!isOnline}
        onPress={saveLeadTime}
      />
    </Sheet>
  );
}
