/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @param {Schemas['SendAuthCodeRequest']} body
 */
export function sendAuthCode(http, body) {
  return http.post('/auth/code', body);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['VerifyAuthCodeRequest']} body
 * @returns {Promise<Schemas['AuthSession']>}
 */
export function verifyAuthCode(http, body) {
  return http.post('/auth/verify', body);
}

/**
 * Revokes the token and removes the push token that was registered with it.
 *
 * @param {HttpClient} http
 */
export function revokeAuthSession(http) {
  return http.post('/auth/sign-out');
}
