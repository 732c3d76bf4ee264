/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @param {{period: 'upcoming'|'past', cursor?: string}} params
 * @returns {Promise<Schemas['BookingList']>}
 */
export function listBookings(http, params) {
  return http.get('/bookings', { params });
}

/**
 * @param {HttpClient} http
 * @param {Schemas['CreateBookingRequest']} body
 * @returns {Promise<Schemas['Booking']>}
 */
export function createBooking(http, body) {
  return http.post('/bookings', body);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Booking']>}
 */
export function getBooking(http, bookingId) {
  return http.get(`/bookings/${bookingId}`);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Booking']>}
 */
export function releaseHold(http, bookingId) {
  return http.post(`/bookings/${bookingId}/release`);
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['CancellationPreview']>}
 */
export function getCancellationPreview(http, bookingId) {
  return http.get(`/bookings/${bookingId}/cancellation-preview`);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['CancelBookingRequest']} body
 * @returns {Promise<Schemas['Booking']>}
 */
export function cancelBooking(http, bookingId, body) {
  return http.post(`/bookings/${bookingId}/cancel`, body);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['LeaveBookingRequest']} body
 * @returns {Promise<Schemas['Booking']>}
 */
export function leaveBooking(http, bookingId, body) {
  return http.post(`/bookings/${bookingId}/leave`, body);
}

/**
 * @param {HttpClient} http
 * @param {string} [date] The first day to list, as `YYYY-MM-DD`.
 * @returns {Promise<Schemas['SessionList']>}
 */
export function listRescheduleOptions(http, bookingId, date) {
  return http.get(`/bookings/${bookingId}/reschedule-options`, { params: { date } });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Booking']>}
 */
export function rescheduleBooking(http, bookingId, sessionId) {
  return http.post(`/bookings/${bookingId}/reschedule`, { sessionId });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Booking']>}
 */
export function checkInBooking(http, bookingId) {
  return http.post('/checkin', { bookingId });
}
