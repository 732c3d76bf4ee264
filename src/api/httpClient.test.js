import {
  createErrorResponse,
  createFakeServer,
  NETWORK_ERROR,
  TIMEOUT,
} from '../../test/fakeServer';

import { createHttpClient } from './httpClient';

function requestHome(result) {
  return createHttpClient({ server: createFakeServer({ 'GET /home': result }) }).get('/home');
}

function getSentHeaders(options) {
  const server = createFakeServer({ 'GET /headers': ({ headers }) => headers });
  return createHttpClient({ server, ...options }).get('/headers');
}

it('sends the token and the business id', async () => {
  expect(await getSentHeaders({ token: 'abc', businessId: 'business-1' })).toMatchObject({
    Authorization: 'Bearer abc',
    'X-Business-Id': 'business-1',
  });
});

it('sends no Authorization header without a token', async () => {
  expect(await getSentHeaders()).not.toHaveProperty('Authorization');
});

it('rejects with the status, code and details of an API error', async () => {
  const response = createErrorResponse(409, 'already_booked', { bookingId: 'booking-1' });

  await expect(requestHome(response)).rejects.toMatchObject({
    name: 'ApiError',
    status: 409,
    code: 'already_booked',
    details: { bookingId: 'booking-1' },
  });
});

it('reads Retry-After', async () => {
  const response = createErrorResponse(429, 'rate_limited', {}, { 'retry-after': '900' });

  await expect(requestHome(response)).rejects.toMatchObject({ retryAfterSeconds: 900 });
});

it.each([
  ['a failed connection', 'network_error', NETWORK_ERROR],
  ['a timeout', 'timeout', TIMEOUT],
  ['a proxy’s error page', 'service_unavailable', createErrorResponse(502)],
])('gives %s the code %s', async (_, code, result) => {
  await expect(requestHome(result)).rejects.toMatchObject({ code });
});
