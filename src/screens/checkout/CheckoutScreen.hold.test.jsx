import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createHold, createQuote, createSession } from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderCheckout } from '../../../test/renderCheckout';

const RELEASE_ROUTE = 'POST /bookings/:id/release';

it('counts down the hold', async () => {
  await renderCheckout();

  expect(await screen.findByText(/^(10:00|9:\d\d) left$/)).toBeOnTheScreen();
});

it('requests the quote without waiting for the order', async () => {
  const { server } = await renderCheckout({ routes: { 'GET /orders/:id': NO_RESPONSE } });

  await waitFor(() => expect(server.getRequests('POST /orders/:id/quote')).toHaveLength(1));
});

it('retries a quote that failed to load', async () => {
  const { server } = await renderCheckout({
    routes: { 'POST /orders/:id/quote': createErrorResponse(500, 'internal_error') },
  });
  await screen.findByText('Something went wrong');
  server.setRoute('POST /orders/:id/quote', createQuote());

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Pay £15.00' })).toBeOnTheScreen();
});

it('releases the hold when the user leaves', async () => {
  const { server } = await renderCheckout();
  await screen.findByRole('button', { name: 'Pay £15.00' });

  await pressButton('Back');

  await waitFor(() => expect(server.getRequests(RELEASE_ROUTE)).toHaveLength(1));
});

it('releases the hold when the user leaves before the order has loaded', async () => {
  const { server } = await renderCheckout({ routes: { 'GET /orders/:id': NO_RESPONSE } });
  await screen.findByText(/\d left$/);

  await pressButton('Back');

  await waitFor(() => expect(server.getRequests(RELEASE_ROUTE)).toHaveLength(1));
});

it('releases nothing after payment', async () => {
  const { server } = await renderCheckout();

  await pressButton('Pay £15.00');
  await screen.findByText('You’re in');

  expect(server.getRequests(RELEASE_ROUTE)).toEqual([]);
});

it('releases nothing when a companion leaves', async () => {
  const { server } = await renderCheckout({
    routes: { 'GET /bookings/:id': createBooking({ isBooker: false }) },
  });
  await screen.findByRole('button', { name: 'Pay £15.00' });

  await pressButton('Back');

  expect(server.getRequests(RELEASE_ROUTE)).toEqual([]);
});

it('ends when the countdown runs out', async () => {
  await renderCheckout({ now: '2027-01-14T09:09:58+00:00' });

  expect(await screen.findByText('Your hold ran out')).toBeOnTheScreen();
});

it('leads from an expired hold back to the session', async () => {
  await renderCheckout({
    routes: {
      'GET /bookings/:id': createHold({ status: 'cancelled', cancellationReason: 'hold_expired' }),
      'GET /sessions/:id': createSession({ description: 'A steady flow.' }),
    },
  });

  await pressButton('Book again');

  expect(await screen.findByText('A steady flow.')).toBeOnTheScreen();
});
