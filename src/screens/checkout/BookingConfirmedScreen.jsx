import { AddToCalendarButton } from '../../components/bookings/AddToCalendarButton';
import { Button } from '../../components/Button';
import { BookingConfirmation } from '../../components/checkout/BookingConfirmation';
import { CloseBar } from '../../components/checkout/CloseBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TicketSkeleton } from '../../components/TicketSkeleton';
import { useBooking } from '../../hooks/bookings/useBookings';
import { useConfirmationBannerDismissal } from '../../hooks/notifications/useConfirmationBannerDismissal';

export function BookingConfirmedScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const bookingQuery = useBooking(bookingId);
  useConfirmationBannerDismissal(bookingId);

  return (
    <Screen
      header={<CloseBar />}
      footer={
        bookingQuery.data && (
          <ScreenFooter>
            <AddToCalendarButton booking={bookingQuery.data} />
            <Button
              label="View booking"
              variant="secondary"
              onPress={() => navigation.replace('BookingDetail', { bookingId })}
            />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={bookingQuery} skeleton={<TicketSkeleton />}>
        {(booking) => <BookingConfirmation booking={booking} />}
      </QueryView>
    </Screen>
  );
}
