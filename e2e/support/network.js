import { matchRoute } from '../../test/routePattern';

import { API_PORT } from './addresses';

/**
 * Holds the requests that match a pattern such as `GET /bookings/:id`.
 *
 * @returns {Promise<() => Promise<void>>} Lets the held requests through and stops holding.
 */
export async function stallRequests(page, pattern) {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  const heldRoutes = [];
  const stopIntercepting = await interceptRequests(page, pattern, (route) =>
    heldRoutes.push(route),
  );
  return async () => {
    await Promise.all(heldRoutes.map((route) => route.continue()));
    await stopIntercepting();
  };
}

/**
 * Answers the matching requests with an API error.
 *
 * @returns {Promise<() => Promise<void>>} Stops doing so.
 */
export function failRequests(
  page,
  pattern,
  { status = 500, code = 'internal_error', details } = {},
) {
  return interceptRequests(page, pattern, (route) =>
    route.fulfill({ status, json: { code, message: code, details } }),
  );
}

/**
 * Refuses every HTTP request to the API. Unlike `goOffline`, the page can still be reloaded.
 *
 * @returns {Promise<() => Promise<void>>} Makes the server reachable again.
 */
export function makeServerUnreachable(page) {
  return interceptRequests(page, '.*', (route) => route.abort('connectionrefused'));
}

export function goOffline(page) {
  return page.context().setOffline(true);
}

export function goOnline(page) {
  return page.context().setOffline(false);
}

/** Runs in the page. Capturing a loading state can take longer than the app waits for a response. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

async function interceptRequests(page, pattern, handleRoute) {
  const isApiUrl = (url) => Number(url.port) === API_PORT;
  await page.route(isApiUrl, (route, request) => {
    const isMatch = matchRoute(pattern, request.method(), new URL(request.url()).pathname);
    return isMatch ? handleRoute(route) : route.fallback();
  });
  return () => page.unroute(isApiUrl);
}
