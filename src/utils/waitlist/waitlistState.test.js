import { createSessionSummary, createWaitlistEntry, NOW } from '../../../test/factories';

import { getOfferFractionLeft, getWaitlistState } from './waitlistState';

const OFFER = createWaitlistEntry({
  status: 'offered',
  offeredAt: NOW,
  offerExpiresAt: '2027-01-14T09:20:00Z',
});

describe('getWaitlistState', () => {
  it.each([
    ['09:19:59', 'offered'],
    ['09:20:00', 'offer_expired'],
  ])('at %s, an offer that lasts until 09:20 is %s', (time, expected) => {
    expect(getWaitlistState(OFFER, Date.parse(`2027-01-14T${time}Z`))).toBe(expected);
  });

  it('ends a waiting entry at the start of its session', () => {
    expect(getWaitlistState(createWaitlistEntry(), Date.parse('2027-01-14T18:00:00Z'))).toBe(
      'session_started',
    );
  });

  it('attributes an ended offer to the cancellation of its session', () => {
    const entry = {
      ...OFFER,
      status: 'expired',
      session: createSessionSummary({ status: 'cancelled' }),
    };

    expect(getWaitlistState(entry, Date.parse(NOW))).toBe('session_cancelled');
  });

  it('keeps a claimed entry claimed after the offer’s deadline', () => {
    expect(
      getWaitlistState({ ...OFFER, status: 'claimed' }, Date.parse('2027-01-14T10:00:00Z')),
    ).toBe('claimed');
  });
});

describe('getOfferFractionLeft', () => {
  it.each([
    ['08:59', 1],
    ['09:05', 0.75],
    ['09:30', 0],
  ])('at %s is %f', (time, expected) => {
    expect(getOfferFractionLeft(OFFER, Date.parse(`2027-01-14T${time}:00Z`))).toBe(expected);
  });
});
