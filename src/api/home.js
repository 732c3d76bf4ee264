/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Home']>}
 */
export function getHome(http) {
  return http.get('/home');
}
