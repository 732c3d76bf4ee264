import { useNavigation } from '@react-navigation/native';

import { useBooking } from '../../hooks/bookings/useBookings';
import { getCheckoutParams } from '../../utils/checkout/checkoutParams';
import { EmptyView } from '../EmptyView';
import { QueryFallback } from '../QueryFallback';

import { EndedWaitlistEntry } from './EndedWaitlistEntry';

/** Leads to whatever became of the booking that claimed `entry`. */
export function ClaimedWaitlistEntry({ entry, now }) {
  const navigation = useNavigation();
  const query = useBooking(entry.bookingId);
  const booking = query.data;

  if (!booking) {
    return <QueryFallback query={query} />;
  }
  if (booking.status === 'cancelled') {
    return <EndedWaitlistEntry ending="booking_cancelled" session={entry.session} now={now} />;
  }
  if (booking.status === 'pending_payment') {
    return (
      <EmptyView
        icon="timer-outline"
        title="You’re nearly there"
        message="Finish checking out before your hold runs out."
        actionLabel="Continue to checkout"
        onAction={() => navigation.replace('Checkout', getCheckoutParams(booking))}
      />
    );
  }
  return (
    <EmptyView
      icon="check"
      tone="success"
      title="You got the place"
      message="You claimed this offer and booked."
      actionLabel="View booking"
      onAction={() => navigation.replace('BookingDetail', { bookingId: booking.id })}
    />
  );
}
