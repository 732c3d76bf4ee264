import { useState } from 'react';

import { useUpdateNotificationPrefs } from '../../hooks/notifications/useNotifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { pluralize } from '../../utils/text';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { ToggleRow } from '../ToggleRow';

import { LeadTimeSheet } from './LeadTimeSheet';

/** Saves each change at once. A change shows while it is being saved, and reverts if that fails. */
export function NotificationToggles({ savedPrefs }) {
  const isOnline = useIsOnline();
  const updateMutation = useUpdateNotificationPrefs();
  const [isLeadTimeSheetOpen, setIsLeadTimeSheetOpen] = useState(false);
  const prefs = updateMutation.isPending ? updateMutation.variables : savedPrefs;

  function renderToggle(name, title) {
    return (
      <ToggleRow
        title={title}
        titleVariant="body"
        value={prefs[name]}
        isDisabled={!isOnline}
        onChange={(value) => updateMutation.mutate({ ...prefs, [name]: value })}
      />
    );
  }

  return (
    <>
      <ErrorNotice error={updateMutation.error} title="That change wasn’t saved" />
      <RowGroup>
        {renderToggle('confirmations', 'Confirmations')}
        {renderToggle('reminders', 'Reminders')}
        <ListRow
          title="Remind me"
          titleVariant="body"
          actionLabel={`${pluralize(prefs.reminderLeadHours, 'hour')} before`}
          isDisabled={!isOnline || !prefs.reminders}
          onPress={() => setIsLeadTimeSheetOpen(true)}
        />
        {renderToggle('changes', 'Changes')}
        {renderToggle('waitlist', 'Waitlist')}
        {renderToggle('chargeRequests', 'Charge requests')}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        For push and email. Your inbox gets everything.
      </Text>
      {isLeadTimeSheetOpen && (
        <LeadTimeSheet prefs={prefs} onClose={() => setIsLeadTimeSheetOpen(false)} />
      )}
    </>
  );
}
