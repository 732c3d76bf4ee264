import { AxiosError } from 'axios';

import { createFakeWebSocket } from './fakeWebSocket';
import { matchRoute } from './routePattern';

const SERVER_URL = 'https://api.passfold.test';

/** A route's result for a request that gets no response. */
export const NETWORK_ERROR = Symbol('ERR_NETWORK');
export const TIMEOUT = Symbol('ETIMEDOUT');

/** A route's result for a request that stays pending. */
export const NO_RESPONSE = new Promise(() => {});

class ErrorResponse {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

/** Returns a route's result for an API error. */
export function createErrorResponse(status, code, details, headers) {
  return new ErrorResponse(status, { code, message: code, details }, headers);
}

/** Returns `{promise, resolve}`: a route's result that stays pending until the test resolves it. */
export function createDeferredResponse() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/**
 * Creates the `server` service for a test. `routes` maps a pattern such as `GET /bookings/:id` to a
 * result, or to a function of `{params, query, body, headers}` that returns one. A result is a
 * response body, one of the values above, or a promise of either.
 */
export function createFakeServer(routes) {
  const routeEntries = Object.entries(routes);
  const requests = [];
  let isReachable = true;
  let skewMs = 0;

  function getResult(request) {
    const { method, path } = request;
    const entry = routeEntries.findLast(([pattern]) => matchRoute(pattern, method, path));
    if (!entry) {
      console.error(`the fake server has no route for ${method} ${path}`);
      return createErrorResponse(404, 'not_found');
    }
    const [pattern, result] = entry;
    return typeof result === 'function'
      ? result({ ...request, params: matchRoute(pattern, method, path) })
      : result;
  }

  async function httpAdapter(config) {
    const request = toRequest(config);
    requests.push(request);
    const result = isReachable ? await getResult(request) : NETWORK_ERROR;
    return toAxiosResponse(result, config, new Date(Date.now() + skewMs));
  }

  return {
    url: SERVER_URL,
    httpAdapter,
    ...createFakeWebSocket(() => isReachable),

    setRoute(pattern, result) {
      routeEntries.push([pattern, result]);
    },
    setIsReachable(value) {
      isReachable = value;
    },
    /** Sets the running clock behind `X-Server-Time`. */
    setTime(time) {
      skewMs = new Date(time) - Date.now();
    },
    getRequests(pattern) {
      return requests.filter(({ method, path }) => matchRoute(pattern, method, path));
    },
  };
}

function toRequest({ method, url, params = {}, data, headers }) {
  return {
    method: method.toUpperCase(),
    path: new URL(url, SERVER_URL).pathname,
    query: params,
    body: data ? JSON.parse(data) : undefined,
    headers: headers.toJSON(),
  };
}

function toAxiosResponse(result, config, serverTime) {
  const headers = { 'x-server-time': serverTime.toISOString() };
  if (result === NETWORK_ERROR || result === TIMEOUT) {
    throw new AxiosError('no response', result.description, config);
  }
  if (result instanceof ErrorResponse) {
    const response = { ...result, headers: { ...headers, ...result.headers } };
    throw new AxiosError(`status ${result.status}`, 'ERR_BAD_RESPONSE', config, null, response);
  }
  return { status: 200, data: JSON.stringify(result), headers, config };
}
