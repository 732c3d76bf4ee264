import { createHold, createPendingOrder, createQuote } from './factories';

/** The routes that take a user from Book or Claim to a loaded Checkout. */
export const CHECKOUT_ROUTES = {
  'POST /bookings': createHold(),
  'POST /waitlist/:id/claim': createHold(),
  'GET /bookings/:id': createHold(),
  'GET /orders/:id': createPendingOrder(),
  'POST /orders/:id/quote': createQuote(),
  'POST /bookings/:id/release': createHold(),
};
