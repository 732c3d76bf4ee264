import { createSession, createSessionViewer, NOW } from '../../../test/factories';

import { getSessionAction } from './sessionAction';

const WAITING_VIEWER = createSessionViewer({
  waitlistEntryId: 'entry-1',
  waitlistStatus: 'waiting',
});

function getAction(overrides, partySize = 1) {
  return getSessionAction(createSession(overrides), { partySize, now: Date.parse(NOW) });
}

describe('getSessionAction', () => {
  it('books a party that exactly fits', () => {
    expect(getAction({ remainingCapacity: 2 }, 2)).toBe('book');
  });

  it('offers the waitlist to a party larger than the remaining capacity', () => {
    expect(getAction({ remainingCapacity: 2 }, 3)).toBe('join_waitlist');
  });

  it('lets a waiting user book a party that fits', () => {
    expect(getAction({ remainingCapacity: 1, viewer: WAITING_VIEWER })).toBe('book');
  });

  it('does not let a waiting user join again', () => {
    expect(getAction({ remainingCapacity: 0, viewer: WAITING_VIEWER })).toBe('view_waitlist');
  });

  it('closes booking at the start', () => {
    expect(getAction({ startsAt: NOW })).toBe('open_schedule');
  });

  it('still leads to the booking after the start', () => {
    const viewer = createSessionViewer({ bookingId: 'booking-1', bookingStatus: 'confirmed' });

    expect(getAction({ startsAt: NOW, viewer })).toBe('view_booking');
  });
});
