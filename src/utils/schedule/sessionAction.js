import { getSessionState, hasSessionStarted } from './sessionState';

/**
 * @typedef {'book'|'join_waitlist'|'resume_checkout'|'view_booking'|'view_offer'|'view_waitlist'
 *   |'open_schedule'} SessionAction
 */

/**
 * Returns the main action of Session detail for a party of `partySize`.
 *
 * @returns {SessionAction}
 */
export function getSessionAction(session, { partySize, now }) {
  const state = getSessionState(session);
  if (state === 'booked') {
    return 'view_booking';
  }
  if (state === 'cancelled' || hasSessionStarted(session, now)) {
    return 'open_schedule';
  }
  if (state === 'held') {
    return 'resume_checkout';
  }
  if (state === 'offered') {
    return 'view_offer';
  }
  if (partySize <= session.remainingCapacity) {
    return 'book';
  }
  return state === 'waiting' ? 'view_waitlist' : 'join_waitlist';
}
