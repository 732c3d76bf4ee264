/** The rejection of every request. `message` is technical; `describeError` has the user's words. */
export class ApiError extends Error {
  /**
   * @param {object} fields
   * @param {string} fields.code The API's error code, or `network_error` or `timeout`.
   * @param {string} fields.message
   * @param {number} [fields.status] The HTTP status. Absent when no response arrived.
   * @param {object} [fields.details]
   * @param {number} [fields.retryAfterSeconds]
   */
  constructor({ code, message, status, details = {}, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * The axios error is not kept as `cause`, because it holds the token and the request body.
 *
 * @param {import('axios').AxiosError} axiosError
 */
export function toApiError({ code, message, response }) {
  if (!response) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message });
  }
  const { status, data, headers } = response;
  return new ApiError({
    status,
    // A body without a code comes from a proxy in front of the API.
    code: data?.code ?? 'service_unavailable',
    message: data?.message ?? message,
    details: data?.details,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}
