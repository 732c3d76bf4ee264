/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['User']>}
 */
export function getAccount(http) {
  return http.get('/account');
}

/**
 * @param {HttpClient} http
 * @param {Schemas['UpdateAccountRequest']} body
 * @returns {Promise<Schemas['User']>}
 */
export function updateAccount(http, body) {
  return http.patch('/account', body);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['AccountDeletionPreview']>}
 */
export function getAccountDeletionPreview(http) {
  return http.get('/account/deletion-preview');
}

/** @param {HttpClient} http */
export function deleteAccount(http) {
  return http.delete('/account');
}
