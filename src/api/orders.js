/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['OrderList']>}
 */
export function listOrders(http, cursor) {
  return http.get('/orders', { params: { cursor } });
}

/**
 * Reading a pending order makes the server reconcile its open payment attempt with the gateway.
 *
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Order']>}
 */
export function getOrder(http, orderId) {
  return http.get(`/orders/${orderId}`);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['QuoteRequest']} options
 * @returns {Promise<Schemas['Quote']>}
 */
export function quoteOrder(http, orderId, options) {
  return http.post(`/orders/${orderId}/quote`, options);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['PayRequest']} payRequest
 * @returns {Promise<Schemas['Order']>}
 */
export function payOrder(http, orderId, payRequest) {
  return http.post(`/orders/${orderId}/pay`, payRequest);
}
