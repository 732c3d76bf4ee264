import { usePastBookings } from '../../hooks/usePastBookings';
import { formatMonth } from '../../utils/dateTime';
import { createSectionItems } from '../../utils/listSections';
import { EmptyView } from '../EmptyView';
import { QueryList } from '../QueryList';
import { RowGroup } from '../RowGroup';
import { BookingListItem } from './BookingListItem';
import { BookingRow } from './BookingRow';
import { useOpenSchedule } from '../../hooks/useOpenSchedule';

/** Ended, missed and cancelled bookings by month, a page at a time. */
export function PastBookingList() {
  const openSchedule = useOpenSchedule();
  const query = usePastBookings();

  return (
    <QueryList
      query={query}
      items={createSectionItems(query.data ?? [], ({ session }) => formatMonth(session.startsAt))}
      renderItem={({ item }) => (
        <BookingListItem item={item}>
          <RowGroup>
            <BookingRow booking={item.value} />
          </RowGroup>
        </BookingListItem>
      )}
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
