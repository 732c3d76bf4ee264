/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @param {Schemas['JoinWaitlistRequest']} body
 * @returns {Promise<Schemas['WaitlistEntry']>}
 */
export function joinWaitlist(http, body) {
  return http.post('/waitlist', body);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['WaitlistEntry']>}
 */
export function getWaitlistEntry(http, entryId) {
  return http.get(`/waitlist/${entryId}`);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<void>}
 */
export function leaveWaitlist(http, entryId) {
  return http.delete(`/waitlist/${entryId}`);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['Companions']} companions
 * @returns {Promise<Schemas['Booking']>}
 */
export function claimWaitlistOffer(http, entryId, companions) {
  return http.post(`/waitlist/${entryId}/claim`, { companions });
}
