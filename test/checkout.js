import { screen, userEvent } from '@testing-library/react-native';

import { createBooking, createOrder, createQuote, createSavedCard } from './factories';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

export const CHALLENGE_URL = 'https://bank.test/challenge';

export function createHold(overrides) {
  return createBooking({
    status: 'pending_payment',
    holdExpiresAt: '2027-01-14T09:10:00+00:00',
    checkinCode: undefined,
    ...overrides,
  });
}

export function createPendingOrder(overrides) {
  return createOrder({
    status: 'pending',
    payments: [],
    receiptNo: undefined,
    paidAt: undefined,
    ...overrides,
  });
}

export function createChallengedOrder(overrides) {
  return createPendingOrder({
    challengeUrl: CHALLENGE_URL,
    lastPaymentAttempt: { status: 'requires_challenge' },
    ...overrides,
  });
}

/**
 * Opens Checkout for a £15.00 hold, with one saved card.
 *
 * @param {object} [options] Those of `renderApp`, and the two below.
 * @param {object} [options.quote] Overrides for `createQuote`.
 * @param {object} [options.orderAfterPayment] What the order becomes when it is paid.
 */
export function renderCheckout({
  quote,
  orderAfterPayment = createOrder(),
  routes,
  ...options
} = {}) {
  let order = createPendingOrder();

  return renderApp({
    route: { name: 'Checkout', params: { orderId: 'order-1' } },
    routes: {
      'GET /bookings/:id': () => (order.status === 'paid' ? createBooking() : createHold()),
      'GET /cards': { items: [createSavedCard()] },
      'GET /orders/:id': () => order,
      'POST /bookings/:id/release': createHold({ status: 'cancelled' }),
      'POST /orders/:id/quote': createQuote(quote),
      'POST /orders/:id/pay': () => {
        order = orderAfterPayment;
        return order;
      },
      'POST /tokens': { token: 'card-token' },
      ...routes,
    },
    ...options,
  });
}

/** Fills in the open new-card form and submits it. */
export async function submitNewCard(number) {
  await userEvent.paste(await screen.findByLabelText('Card number'), number);
  await userEvent.paste(screen.getByLabelText('Expiry date'), '08/45');
  await userEvent.paste(screen.getByLabelText('Security code'), '123');
  await pressButton('Use this card');
}
