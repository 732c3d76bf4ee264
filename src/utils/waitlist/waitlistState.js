import { hasSessionStarted } from '../schedule/sessionState';

/**
 * @typedef {'waiting'|'offered'|'claimed'|'left'|'offer_expired'|'session_cancelled'
 *   |'session_started'} WaitlistState
 */

/**
 * Returns the entry's status with `expired` split by its cause. A deadline that has passed at `now`
 * ends the entry before the server reports it.
 *
 * @returns {WaitlistState}
 */
export function getWaitlistState({ status, session, offerExpiresAt }, now) {
  if (status === 'claimed' || status === 'left') {
    return status;
  }
  if (session.status === 'cancelled') {
    return 'session_cancelled';
  }
  if (offerExpiresAt) {
    return status === 'offered' && now < Date.parse(offerExpiresAt) ? 'offered' : 'offer_expired';
  }
  return status === 'waiting' && !hasSessionStarted(session, now) ? 'waiting' : 'session_started';
}

/** The share of the offer's duration that is left at `now`, from 1 down to 0. */
export function getOfferFractionLeft({ offeredAt, offerExpiresAt }, now) {
  const expiresAtMs = Date.parse(offerExpiresAt);
  const fraction = (expiresAtMs - now) / (expiresAtMs - Date.parse(offeredAt));
  return Math.min(1, Math.max(0, fraction));
}
