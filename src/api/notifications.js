/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @param {string} [cursor]
 * @returns {Promise<Schemas['NotificationList']>}
 */
export function listNotifications(http, cursor) {
  return http.get('/notifications', { params: { cursor } });
}

/** @param {HttpClient} http */
export function markNotificationsRead(http) {
  return http.post('/notifications/read');
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['NotificationPrefs']>}
 */
export function getNotificationPrefs(http) {
  return http.get('/notification-prefs');
}

/**
 * @param {HttpClient} http
 * @param {Schemas['NotificationPrefs']} body
 * @returns {Promise<Schemas['NotificationPrefs']>}
 */
export function updateNotificationPrefs(http, body) {
  return http.put('/notification-prefs', body);
}

/**
 * @param {HttpClient} http
 * @param {Schemas['RegisterDeviceRequest']} body
 */
export function registerDevice(http, body) {
  return http.post('/devices', body);
}
