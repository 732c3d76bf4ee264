import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

const DESCRIPTIONS_BY_RESULT = {
  added: {
    icon: 'calendar-check',
    tone: 'success',
    title: 'Added to your calendar',
    message: 'If the time changes, we’ll tell you here in Passfold.',
  },
  cancelled: {
    icon: 'calendar-blank',
    tone: 'neutral',
    title: 'Nothing was added',
    message: 'You can send the event to another calendar instead.',
  },
  denied: {
    icon: 'calendar-lock',
    tone: 'warning',
    title: 'Calendar access is off',
    message: 'Passfold can’t add the event itself, and won’t ask again.',
  },
  failed: {
    icon: 'calendar-alert',
    tone: 'error',
    title: 'We couldn’t add the event',
    message: 'You can still open it in a calendar app as a file.',
  },
};

/** Reports the `result` of adding a calendar event, and offers `eventFile` whatever it was. */
export function CalendarResultSheet({ result, eventFile, onClose }) {
  const { sharing, links } = useServices();
  const [shareError, setShareError] = useState(null);
  const { icon, tone, title, message } = DESCRIPTIONS_BY_RESULT[result];

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      subtitle={message}
      trailing={<IconTile icon={icon} tone={tone} size={56} />}
    >
      <RowGroup>
        <ListRow
          icon="export-variant"
          title="Share event file"
          subtitle="Opens in any calendar app"
          onPress={() => sharing.shareFile(eventFile).catch(setShareError)}
        />
        {result === 'denied' && (
          <ListRow
            icon="cog-outline"
            title="Open phone settings"
            subtitle="Allow calendar access there"
            onPress={() => links.openSettings()}
          />
        )}
      </RowGroup>
      <ErrorNotice error={shareError} />
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
