import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

// These rules decide which actions a screen offers. The server enforces them.

/** @returns {'not_open'|'open'|'closed'} The window includes both of its ends. */
export function getCheckinWindowState({ checkinOpensAt, checkinClosesAt }, now) {
  if (isBefore(now, checkinOpensAt)) {
    return 'not_open';
  }
  return isAfter(now, checkinClosesAt) ? 'closed' : 'open';
}

/** Returns the caller's participant while they are a companion who has yet to pay. */
export function findUnpaidCaller({ status, isBooker, participants }) {
  if (isBooker || status !== 'confirmed') {
    return undefined;
  }
  return participants.find(
    ({ isCaller, paymentStatus }) => isCaller && paymentStatus === 'awaiting',
  );
}

/** A check-in precedes its window only if staff have since postponed the session. */
function isCheckinOutdated({ status, checkedInAt, checkinOpensAt }) {
  return status === 'checked_in' && isBefore(checkedInAt, checkinOpensAt);
}

/** Whether the booker can cancel, or a companion can leave. */
export function canCancelBooking(booking, now) {
  const isUnused = booking.status === 'confirmed' || isCheckinOutdated(booking);
  return isUnused && isBefore(now, booking.session.startsAt);
}

export function isBeforeCancelCutoff({ cancelCutoffAt }, now) {
  return isBefore(now, cancelCutoffAt);
}

export function canRescheduleBooking(booking, now) {
  return booking.isBooker && canCancelBooking(booking, now) && isBeforeCancelCutoff(booking, now);
}

export function isBookingUpcoming({ status, session }, now) {
  return (status === 'confirmed' || status === 'checked_in') && isBefore(now, session.endsAt);
}

export function hasUsableCode({ status, checkinCode }) {
  return status === 'confirmed' && Boolean(checkinCode);
}

/** Whether the caller has paid an order of their own for the booking. */
export function hasReceipt({ orderId, participants }) {
  const caller = participants.find(({ isCaller }) => isCaller);
  return Boolean(orderId) && caller?.paymentStatus === 'paid';
}
