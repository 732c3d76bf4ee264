import { isBefore } from 'date-fns/isBefore';

import { findUnpaidCaller } from '../bookings/bookingRules';
import { describeCancellationReason } from '../bookings/bookingText';
import { isPrivateHire } from '../schedule/sessionState';

const REFUND_MESSAGE = 'Your payment arrived too late, and is being refunded to your card in full.';

/** When the booker's hold or a companion's time to pay ends. A product has no deadline. */
export function getPaymentDeadline(booking) {
  if (booking?.status === 'pending_payment') {
    return booking.holdExpiresAt;
  }
  return booking && findUnpaidCaller(booking)?.paymentDueAt;
}

/** Whether `order` can no longer be paid. A passed deadline counts before the server reports it. */
export function hasCheckoutEnded(order, booking, now) {
  if (!order || order.status === 'paid' || (order.bookingId && !booking)) {
    return false;
  }
  const deadline = getPaymentDeadline(booking);
  const isOverdue = Boolean(deadline) && !isBefore(now, deadline);
  return order.status !== 'pending' || booking?.status === 'cancelled' || isOverdue;
}

function describeCause(booking, businessName) {
  if (!booking) {
    return {
      icon: 'cart-off',
      title: 'This order has closed',
      message: 'Nothing was taken. Choose again from what’s on sale.',
      actionLabel: 'See what’s on sale',
      route: { name: 'Products' },
    };
  }
  if (booking.status === 'confirmed' && isPrivateHire(booking.session)) {
    return {
      icon: 'timer-off-outline',
      title: 'The time to pay has ended',
      message: 'You keep your place. The person who booked has covered your share.',
      actionLabel: 'View booking',
      route: { name: 'BookingDetail', params: { bookingId: booking.id } },
    };
  }
  const defaultReason = booking.isBooker ? 'hold_expired' : 'companion_expired';
  const cancellationReason = booking.cancellationReason ?? defaultReason;

  if (cancellationReason === 'hold_expired' || cancellationReason === 'hold_released') {
    return {
      icon: 'timer-off-outline',
      title: 'Your hold ran out',
      message:
        'Places are held for 10 minutes. Nothing was taken, and you can book again if there’s room.',
      actionLabel: 'Book again',
      route: { name: 'SessionDetail', params: { sessionId: booking.sessionId } },
    };
  }
  return {
    icon: 'calendar-remove-outline',
    title: describeCancellationReason({ ...booking, cancellationReason }, businessName).title,
    message: 'It can’t be paid for any more. Pick another time from the schedule.',
    actionLabel: 'See the schedule',
    route: { name: 'Tabs', params: { screen: 'Schedule' } },
  };
}

/** Says why an ended checkout ended, and names the `route` that is the way forward. */
export function describeCheckoutEnding(order, booking, businessName) {
  const cause = describeCause(booking, businessName);
  return order.lastPaymentAttempt?.status === 'refunded'
    ? { ...cause, message: REFUND_MESSAGE }
    : cause;
}
