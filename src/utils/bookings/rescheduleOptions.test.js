import {
  createBooking,
  createParticipant,
  createSession,
  createSessionViewer,
} from '../../../test/factories';

import { findUnavailableReason, getNextOptionsDate, mergeOptionPages } from './rescheduleOptions';

describe('getNextOptionsDate', () => {
  it('repeats the last business day of a full page', () => {
    const items = [
      ...Array(199).fill(createSession()),
      createSession({ startsAt: '2027-01-20T07:00:00+09:00' }),
    ];

    expect(getNextOptionsDate({ items })).toBe('2027-01-20');
  });

  it('ends at a page that is not full', () => {
    expect(getNextOptionsDate({ items: [createSession()] })).toBeUndefined();
  });

  it('ends at a full page of one day, which would repeat forever', () => {
    expect(getNextOptionsDate({ items: Array(200).fill(createSession()) })).toBeUndefined();
  });
});

describe('mergeOptionPages', () => {
  it('lists a session that two pages share once', () => {
    const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'b' }, { id: 'c' }] }];

    expect(mergeOptionPages(pages)).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  });
});

describe('findUnavailableReason', () => {
  const participants = ['paid', 'awaiting', 'expired'].map((paymentStatus) =>
    createParticipant({ paymentStatus }),
  );

  it.each([
    [{ remainingCapacity: 2 }, null],
    [{ remainingCapacity: 1 }, 'Only 1 left'],
    [{ remainingCapacity: 0 }, 'Full'],
    [{ maxPartySize: 1 }, 'Limit of 1'],
    [{ viewer: createSessionViewer({ bookingId: 'booking-2' }) }, 'Booked'],
  ])('for a party of two and %j is %s', (session, expected) => {
    expect(findUnavailableReason(createSession(session), createBooking({ participants }))).toBe(
      expected,
    );
  });
});
