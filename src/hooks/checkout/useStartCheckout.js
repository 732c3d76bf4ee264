import { useNavigation } from '@react-navigation/native';

import { createBooking, getBooking } from '../../api/bookings';
import { getCheckoutParams } from '../../utils/checkout/checkoutParams';
import { getSessionState } from '../../utils/schedule/sessionState';
import { getBookingQueryKey } from '../bookings/useBookings';
import { useBusinessMutation } from '../useApiMutation';
import { useFocusedCallback } from '../useFocusedCallback';

async function findHold(http, bookingId) {
  const booking = await getBooking(http, bookingId);
  return booking.status === 'pending_payment' ? booking : null;
}

async function findOrCreateHold(http, { session, companions = [] }) {
  const knownHold =
    getSessionState(session) === 'held' && (await findHold(http, session.viewer.bookingId));
  if (knownHold) {
    return knownHold;
  }

  try {
    return await createBooking(http, { sessionId: session.id, companions });
  } catch (error) {
    // `session` does not name a hold whose response was lost, or that another device created.
    const existingHold =
      error.code === 'already_booked' && (await findHold(http, error.details.bookingId));
    if (!existingHold) {
      throw error;
    }
    return existingHold;
  }
}

/** Returns the mutation that holds `{session, companions}`, or resumes its hold, and opens Checkout. */
export function useStartCheckout() {
  const navigation = useNavigation();

  return useBusinessMutation({
    request: findOrCreateHold,
    getResultQueryKey: getBookingQueryKey,
    onSuccess: useFocusedCallback((hold) =>
      navigation.navigate('Checkout', getCheckoutParams(hold)),
    ),
  });
}
