import { useUpcomingBookings } from '../../hooks/businesses/useBusinesses';
import { formatTimeRange } from '../../utils/dateTime';
import { listOverlappingBookings } from '../../utils/schedule/sessionState';
import { Notice } from '../Notice';

/** Warns of each booking, at any of the user's businesses, that shares time with `session`. */
export function OverlapNotices({ session }) {
  const bookings = useUpcomingBookings().data ?? [];

  return listOverlappingBookings(session, bookings).map(
    ({ id, businessName, session: { title, startsAt, endsAt } }) => (
      <Notice
        key={id}
        tone="warning"
        icon="calendar-alert"
        title="This overlaps another booking"
        message={`${title} at ${businessName}\n${formatTimeRange(startsAt, endsAt)}`}
      />
    ),
  );
}
