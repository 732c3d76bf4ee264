/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['WaiverList']>}
 */
export function listWaivers(http) {
  return http.get('/waivers');
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['WaiverSignature']>}
 */
export function getWaiverSignature(http, waiverId) {
  return http.get(`/waivers/${waiverId}/signature`);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['SignWaiverRequest']} body
 * @returns {Promise<Schemas['WaiverSignature']>}
 */
export function signWaiver(http, waiverId, body) {
  return http.post(`/waivers/${waiverId}/sign`, body);
}
