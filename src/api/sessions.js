/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['ScheduleDayList']>}
 */
export function listScheduleDays(http) {
  return http.get('/schedule-days');
}

/**
 * @param {HttpClient} http
 * @param {string} date A calendar day in the business's time zone, as `YYYY-MM-DD`.
 * @returns {Promise<Schemas['SessionList']>}
 */
export function listSessions(http, date) {
  return http.get('/sessions', { params: { date } });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Session']>}
 */
export function getSession(http, sessionId) {
  return http.get(`/sessions/${sessionId}`);
}
