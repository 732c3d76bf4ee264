import { milliseconds } from 'date-fns/milliseconds';

import { Notice } from '../../src/components/Notice';
import { RowGroup } from '../../src/components/RowGroup';
import { useServerTime } from '../../src/hooks/useServerTime';
import { formatDayTime } from '../../src/utils/dateTime';

import { ActionRow } from './ActionRow';
import { advanceClock } from './advanceClock';
import { useDevTools } from './DevToolsContext';

const STEPS = [
  { title: '10 minutes', subtitle: 'Ends a checkout hold', duration: { minutes: 10 } },
  { title: '1 hour', subtitle: 'Ends a waitlist offer', duration: { hours: 1 } },
  { title: '24 hours', subtitle: 'Frees an unpaid companion’s place', duration: { hours: 24 } },
  { title: '1 week', subtitle: 'Ends a charge request', duration: { weeks: 1 } },
];

export function ClockSection() {
  const { devApi } = useDevTools();
  const now = useServerTime(1_000);

  return (
    <>
      <Notice
        icon="clock-outline"
        title={`The server’s time is ${formatDayTime(now)}`}
        message="It only moves forward. Restart the dev server to reset it."
      />
      <RowGroup>
        {STEPS.map(({ title, subtitle, duration }) => (
          <ActionRow
            key={title}
            title={`Advance by ${title}`}
            subtitle={subtitle}
            onRun={() => advanceClock(devApi, milliseconds(duration))}
          />
        ))}
      </RowGroup>
    </>
  );
}
