/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['BusinessList']>}
 */
export function listBusinesses(http) {
  return http.get('/businesses');
}

/**
 * @param {HttpClient} http
 * @param {string} searchText Part of a name or town.
 * @returns {Promise<Schemas['BusinessList']>}
 */
export function searchBusinesses(http, searchText) {
  return http.get('/businesses', { params: { q: searchText } });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Business']>}
 */
export function linkBusiness(http, businessId) {
  return http.post(`/businesses/${businessId}/link`);
}

/** @param {HttpClient} http */
export function unlinkBusiness(http, businessId) {
  return http.delete(`/businesses/${businessId}/link`);
}

/**
 * Lists the user's upcoming bookings at all linked businesses.
 *
 * @param {HttpClient} http
 * @returns {Promise<Schemas['BookingSummaryList']>}
 */
export function listUpcomingBookings(http) {
  return http.get('/upcoming-bookings');
}
