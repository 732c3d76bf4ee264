import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { releaseHold } from '../../api/bookings';
import { useBusinessMutation } from '../useApiMutation';

function getConfirmationRoute({ id, bookingId }) {
  return bookingId
    ? { name: 'BookingConfirmed', params: { bookingId } }
    : { name: 'PurchaseConfirmed', params: { orderId: id } };
}

/** Releases the hold when the user leaves Checkout, and opens the confirmation once `order` is paid. */
export function useCheckoutExit(order, booking) {
  const navigation = useNavigation();
  const { mutate: startRelease } = useBusinessMutation({ request: releaseHold });
  const isPaid = order?.status === 'paid';
  const heldBookingId = !isPaid && booking?.status === 'pending_payment' ? booking.id : null;

  useEffect(() => {
    if (heldBookingId) {
      // The server keeps the hold if a payment is processing.
      return navigation.addListener('beforeRemove', () => startRelease(heldBookingId));
    }
  }, [heldBookingId, navigation, startRelease]);

  useEffect(() => {
    if (isPaid) {
      // Going back from the confirmation must skip the screens that led to the payment.
      const [rootRoute] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [rootRoute, getConfirmationRoute(order)] });
    }
  }, [isPaid, navigation, order]);
}
