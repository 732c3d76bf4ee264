import { create } from 'axios';

import { toApiError } from './ApiError';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {import('axios').AxiosInstance} HttpClient Resolves to the response body, and rejects
 *   with an `ApiError`.
 */

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @param {object} options
 * @param {import('../services/ServicesContext').Server} options.server
 * @param {string} [options.token]
 * @param {string} [options.businessId]
 * @param {(serverTimeMs: number) => void} [options.onServerTime] Receives each `X-Server-Time`.
 * @param {(error: import('./ApiError').ApiError) => void} [options.onError]
 * @returns {HttpClient}
 */
export function createHttpClient({ server, token, businessId, onServerTime, onError }) {
  const http = create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: { Authorization: token && `Bearer ${token}`, 'X-Business-Id': businessId },
  });

  function reportServerTime(response) {
    const serverTime = response?.headers['x-server-time'];
    if (serverTime) {
      onServerTime?.(Date.parse(serverTime));
    }
  }

  http.interceptors.response.use(
    (response) => {
      reportServerTime(response);
      return response.data;
    },
    (axiosError) => {
      reportServerTime(axiosError.response);
      const error = toApiError(axiosError);
      onError?.(error);
      throw error;
    },
  );
  return http;
}
