import {
  createBooking,
  createHold,
  createOrder,
  createPendingOrder,
  createQuote,
  createSavedCard,
} from './factories';
import { renderApp } from './renderApp';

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
    route: { name: 'Checkout', params: { orderId: 'order-1', bookingId: 'booking-1' } },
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
