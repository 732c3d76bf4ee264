import { useNavigation } from '@react-navigation/native';

import { useBusinessMutation } from './useApiMutation';
import { getBookingQueryKey } from './useBooking';
import { createBooking, getBooking } from '../api/bookings';
import { getSessionState } from '../utils/schedule/sessionState';

async function findOrCreateHold(http, { session, companions = [] }) {
  if (getSessionState(session) === 'held') {
    const booking = await getBooking(http, session.viewer.bookingId);
    if (booking.status === 'pending_payment') {
      return booking;
    }
  }
  return createBooking(http, { sessionId: session.id, companions });
}

/** Returns the mutation that holds `{session, companions}`, or resumes its hold, and opens Checkout. */
export function useStartCheckout() {
  const navigation = useNavigation();

  return useBusinessMutation({
    request: findOrCreateHold,
    getResultQueryKey: getBookingQueryKey,
    onSuccess: ({ orderId }) => navigation.navigate('Checkout', { orderId }),
  });
}
