import { useWaivers } from '../../hooks/waivers/useWaivers';
import { formatDayTime } from '../../utils/dateTime';
import { formatTimeSpan } from '../../utils/duration';
import { getAvailabilityTag, isPrivateHire } from '../../utils/schedule/sessionState';
import { describeCancellationTerms, describePrivateHire } from '../../utils/schedule/sessionText';
import { joinDetails } from '../../utils/text';
import { toWaiverStatus } from '../../utils/waivers/waiverStatus';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';
import { WaiverRow } from '../waivers/WaiverRow';

/** The session's time and resource, and the terms and waivers that come with booking it. */
export function SessionFacts({ session, action, now }) {
  const waivers = useWaivers().data ?? [];
  const isClosed = action === 'open_schedule';
  // An existing booking keeps the cutoff that it was made with, which Booking detail shows.
  const hasTerms = !isClosed && action !== 'view_booking';
  const hasAvailability =
    action === 'join_waitlist' || (action === 'book' && !isPrivateHire(session));
  const requiredWaivers = isClosed
    ? []
    : waivers.filter(({ id }) => session.waiverIds.includes(id));

  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={formatDayTime(session.startsAt, now)}
        subtitle={joinDetails(
          formatTimeSpan(session.startsAt, session.endsAt),
          session.resourceName,
          session.instructorName,
        )}
        trailing={hasAvailability && <Tag {...getAvailabilityTag(session, { isCompact: true })} />}
      />
      {hasTerms && isPrivateHire(session) && (
        <ListRow icon="lock-outline" {...describePrivateHire(session)} />
      )}
      {hasTerms && <ListRow icon="backup-restore" {...describeCancellationTerms(session, now)} />}
      {requiredWaivers.map((waiver) => (
        <WaiverRow key={waiver.id} waiver={toWaiverStatus(waiver)} />
      ))}
    </RowGroup>
  );
}
