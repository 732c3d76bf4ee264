/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['CompanionList']>}
 */
export function listRecentCompanions(http) {
  return http.get('/companions');
}
