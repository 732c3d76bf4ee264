/** @typedef {'cancelled'|'held'|'booked'|'offered'|'waiting'|'full'|'open'} SessionState */

const LOW_CAPACITY_THRESHOLD = 3;

const TAGS_BY_STATE = {
  cancelled: { label: 'Cancelled', tone: 'error' },
  held: { label: 'Held for you', tone: 'accent', icon: 'timer-outline' },
  booked: { label: 'Booked', tone: 'success', icon: 'check' },
  offered: { label: 'It’s your turn', tone: 'accent', icon: 'timer-outline' },
  waiting: { label: 'On the waitlist', tone: 'info', icon: 'timer-sand' },
};

export function isPrivateHire(session) {
  return session.pricingUnit === 'booking';
}

export function hasSessionStarted(session, now) {
  return now >= Date.parse(session.startsAt);
}

/**
 * The user's own booking or waitlist entry takes precedence over the remaining capacity.
 *
 * @returns {SessionState}
 */
export function getSessionState({ status, remainingCapacity, viewer }) {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (viewer.bookingId) {
    return viewer.bookingStatus === 'pending_payment' ? 'held' : 'booked';
  }
  if (viewer.waitlistEntryId) {
    return viewer.waitlistStatus === 'offered' ? 'offered' : 'waiting';
  }
  return remainingCapacity > 0 ? 'open' : 'full';
}

/** Returns the props of the `Tag` that shows the session's availability to the user. */
export function getAvailabilityTag(session, { isCompact = false } = {}) {
  const state = getSessionState(session);
  if (state === 'full') {
    return { label: isCompact ? 'Full' : 'Full – join waitlist', tone: 'info' };
  }
  if (state !== 'open') {
    return TAGS_BY_STATE[state];
  }
  if (isPrivateHire(session)) {
    return { label: session.category === 'court' ? 'Whole court' : 'Private', tone: 'neutral' };
  }
  return {
    label: `${session.remainingCapacity} left`,
    tone: session.remainingCapacity <= LOW_CAPACITY_THRESHOLD ? 'accent' : 'neutral',
  };
}

/** Lists the `bookings` of other sessions that share time with `session`. Adjacent ones do not. */
export function listOverlappingBookings(session, bookings) {
  return bookings.filter(
    (booking) =>
      booking.sessionId !== session.id &&
      Date.parse(booking.session.startsAt) < Date.parse(session.endsAt) &&
      Date.parse(session.startsAt) < Date.parse(booking.session.endsAt),
  );
}
