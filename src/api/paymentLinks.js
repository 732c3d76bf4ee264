/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['PaymentLink']>}
 */
export function getPaymentLink(http, token) {
  return http.get(`/payment-links/${token}`);
}

/**
 * Links the user to the business and creates their own order, which is the result's `orderId`.
 *
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Booking']>}
 */
export function acceptPaymentLink(http, token) {
  return http.post(`/payment-links/${token}/accept`);
}
