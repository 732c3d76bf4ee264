/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['ChargeRequestList']>}
 */
export function listChargeRequests(http, cursor) {
  return http.get('/charge-requests', { params: { cursor } });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['ChargeRequest']>}
 */
export function getChargeRequest(http, chargeRequestId) {
  return http.get(`/charge-requests/${chargeRequestId}`);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['ApproveChargeRequestRequest']} cardFields Empty for a charge against credit.
 * @returns {Promise<Schemas['ChargeRequest']>}
 */
export function approveChargeRequest(http, chargeRequestId, cardFields) {
  return http.post(`/charge-requests/${chargeRequestId}/approve`, cardFields);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['ChargeRequest']>}
 */
export function declineChargeRequest(http, chargeRequestId) {
  return http.post(`/charge-requests/${chargeRequestId}/decline`);
}
