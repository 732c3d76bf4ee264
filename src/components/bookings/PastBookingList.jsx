import { usePastBookings } from '../../hooks/bookings/useBookings';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { formatMonth } from '../../utils/dateTime';
import { EmptyView } from '../EmptyView';
import { SectionedQueryList } from '../SectionedQueryList';

import { BookingRow } from './BookingRow';

/** Ended, missed and cancelled bookings by month, a page at a time. */
export function PastBookingList() {
  const query = usePastBookings();
  const openSchedule = useOpenSchedule();

  return (
    <SectionedQueryList
      query={query}
      getSectionTitle={({ session }) => formatMonth(session.startsAt)}
      renderRow={(booking) => <BookingRow booking={booking} />}
      empty={
        <EmptyView
          icon="history"
          title="No visits yet"
          message="Visits you’ve made, and bookings you’ve cancelled, are kept here."
          actionLabel="See the schedule"
          onAction={openSchedule}
        />
      }
    />
  );
}
