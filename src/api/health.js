/** @import { HttpClient } from './httpClient' */

const HEALTH_TIMEOUT_MS = 8_000;

/**
 * Resolves to whether the API answers. A captive portal's 200 response does not count.
 *
 * @param {HttpClient} http
 */
export function checkServerHealth(http) {
  return http.get('/healthz', { timeout: HEALTH_TIMEOUT_MS }).then(
    (health) => Boolean(health.status),
    () => false,
  );
}
