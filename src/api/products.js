/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['ProductList']>}
 */
export function listProducts(http) {
  return http.get('/products');
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Order']>}
 */
export function createProductOrder(http, productId) {
  return http.post(`/products/${productId}/orders`);
}
