import { describeWaitlistEntry } from '../../utils/waitlist/waitlistText';
import { RowGroup } from '../RowGroup';
import { SessionSummary } from '../SessionSummary';

export function WaitlistSessionCard({ entry, now, trailing }) {
  return (
    <RowGroup>
      <SessionSummary
        session={entry.session}
        subtitle={describeWaitlistEntry(entry, now)}
        trailing={trailing}
      />
    </RowGroup>
  );
}
