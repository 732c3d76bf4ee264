import {
  createBooking,
  createHold,
  createOrder,
  createParticipant,
  createPendingOrder,
  createSessionSummary,
} from '../../../test/factories';

import { describeCheckoutEnding, hasCheckoutEnded } from './checkoutEnding';

const DEADLINE = '2027-01-14T09:10:00+00:00';
const DEADLINE_MS = Date.parse(DEADLINE);
const PENDING_ORDER = createPendingOrder();
const HOLD = createHold({ holdExpiresAt: DEADLINE });

describe('hasCheckoutEnded', () => {
  it('is false just before the hold expires', () => {
    expect(hasCheckoutEnded(PENDING_ORDER, HOLD, DEADLINE_MS - 1)).toBe(false);
  });

  it('is true as the hold expires', () => {
    expect(hasCheckoutEnded(PENDING_ORDER, HOLD, DEADLINE_MS)).toBe(true);
  });

  it('follows a companion’s own deadline', () => {
    const companion = createParticipant({ paymentStatus: 'awaiting', paymentDueAt: DEADLINE });
    const booking = createBooking({ isBooker: false, participants: [companion] });

    expect(hasCheckoutEnded(PENDING_ORDER, booking, DEADLINE_MS)).toBe(true);
  });

  it('is false for a paid order whose booking is still cached as a hold', () => {
    expect(hasCheckoutEnded(createOrder(), HOLD, DEADLINE_MS)).toBe(false);
  });

  it('is true for a product order that failed', () => {
    const order = createOrder({ status: 'failed', bookingId: undefined });

    expect(hasCheckoutEnded(order, undefined, DEADLINE_MS)).toBe(true);
  });
});

describe('describeCheckoutEnding', () => {
  it('names the business that cancelled', () => {
    const booking = { ...HOLD, cancellationReason: 'cancelled_by_business' };

    expect(describeCheckoutEnding(PENDING_ORDER, booking, 'Linden Spa').title).toBe(
      'Cancelled by Linden Spa',
    );
  });

  it('says that an overdue companion stays in a private hire', () => {
    const session = createSessionSummary({ pricingUnit: 'booking' });
    const booking = createBooking({ isBooker: false, session });

    expect(describeCheckoutEnding(PENDING_ORDER, booking, 'Linden Spa').message).toMatch(
      /^You keep your place/,
    );
  });

  it('says that a late payment is refunded', () => {
    const order = createOrder({ status: 'failed', lastPaymentAttempt: { status: 'refunded' } });

    expect(describeCheckoutEnding(order, HOLD, 'Linden Spa').message).toBe(
      'Your payment arrived too late, and is being refunded to your card in full.',
    );
  });
});
