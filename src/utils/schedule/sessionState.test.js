import {
  createBookingSummary,
  createSession,
  createSessionSummary,
  createSessionViewer,
} from '../../../test/factories';

import { getAvailabilityTag, listOverlappingBookings } from './sessionState';

describe('getAvailabilityTag', () => {
  it.each([
    ['Full – join waitlist', {}],
    ['Booked', { bookingId: 'booking-1', bookingStatus: 'confirmed' }],
    ['Held for you', { bookingId: 'booking-1', bookingStatus: 'pending_payment' }],
    ['On the waitlist', { waitlistEntryId: 'entry-1', waitlistStatus: 'waiting' }],
    ['It’s your turn', { waitlistEntryId: 'entry-1', waitlistStatus: 'offered' }],
  ])('labels a full session "%s" for the viewer %j', (expected, viewer) => {
    const session = createSession({ remainingCapacity: 0, viewer: createSessionViewer(viewer) });

    expect(getAvailabilityTag(session).label).toBe(expected);
  });

  it.each([
    [4, { label: '4 left', tone: 'neutral' }],
    [3, { label: '3 left', tone: 'accent' }],
  ])('counts a remaining capacity of %i', (remainingCapacity, expected) => {
    expect(getAvailabilityTag(createSession({ remainingCapacity }))).toEqual(expected);
  });

  it('shows no count for a private hire', () => {
    expect(
      getAvailabilityTag(createSession({ category: 'court', pricingUnit: 'booking' })).label,
    ).toBe('Whole court');
  });
});

describe('listOverlappingBookings', () => {
  it.each([
    ['17:30', '18:01', 1],
    ['18:15', '18:45', 1],
    ['17:00', '20:00', 1],
    ['17:00', '18:00', 0],
    ['19:00', '20:00', 0],
  ])('counts a booking from %s to %s against 18:00–19:00 %i times', (start, end, expected) => {
    const booking = createBookingSummary({
      sessionId: 'session-2',
      session: createSessionSummary({
        startsAt: `2027-01-14T${start}:00Z`,
        endsAt: `2027-01-14T${end}:00Z`,
      }),
    });

    expect(listOverlappingBookings(createSession(), [booking])).toHaveLength(expected);
  });

  it('compares instants across time zones', () => {
    const booking = createBookingSummary({
      sessionId: 'session-2',
      session: createSessionSummary({
        startsAt: '2027-01-15T03:30:00+09:00',
        endsAt: '2027-01-15T04:30:00+09:00',
      }),
    });

    expect(listOverlappingBookings(createSession(), [booking])).toEqual([booking]);
  });

  it('ignores the booking of the session itself', () => {
    expect(listOverlappingBookings(createSession(), [createBookingSummary()])).toEqual([]);
  });
});
