import { createSession, createSessionViewer, NOW } from '../../../test/factories';

import { buildScheduleItems } from './scheduleItems';

function createSessionAt(hour, overrides) {
  return createSession({
    id: `at-${hour}`,
    startsAt: `2027-01-14T${hour}:00:00+00:00`,
    endsAt: `2027-01-14T${hour}:50:00+00:00`,
    ...overrides,
  });
}

function createCourtSlot(hour, resourceName, overrides) {
  return createSessionAt(hour, {
    category: 'court',
    pricingUnit: 'booking',
    resourceName,
    ...overrides,
  });
}

/** Returns a heading as its title, a row as its session's id, and a resource as its sessions' ids. */
function listItemIds(sessions, { category = null, now = NOW } = {}) {
  return buildScheduleItems(sessions, { category, now: Date.parse(now) }).map(
    (item) => item.sessions?.map((session) => session.id) ?? item.key,
  );
}

describe('buildScheduleItems', () => {
  it('puts each session under its part of the day', () => {
    const sessions = [11, 12, 16, 17].map((hour) => createSessionAt(hour));

    expect(listItemIds(sessions)).toEqual([
      'Morning',
      'at-11',
      'Afternoon',
      'at-12',
      'at-16',
      'Evening',
      'at-17',
    ]);
  });

  it('takes the part of the day from the business’s offset', () => {
    const session = createSession({ startsAt: '2027-01-15T07:00:00+09:00' });

    expect(listItemIds([session])).toEqual(['Morning', 'session-1']);
  });

  it('keeps only the chosen category', () => {
    const sessions = [createSessionAt(10), createSessionAt(11, { category: 'event' })];

    expect(listItemIds(sessions, { category: 'event' })).toEqual(['Morning', 'at-11']);
  });

  it('drops a session at the instant that it starts', () => {
    expect(listItemIds([createSessionAt(10)], { now: '2027-01-14T10:00:00Z' })).toEqual([]);
  });

  it('keeps a booked session while it runs', () => {
    const viewer = createSessionViewer({ bookingId: 'booking-1', bookingStatus: 'confirmed' });

    expect(listItemIds([createSessionAt(10, { viewer })], { now: '2027-01-14T10:10:00Z' })).toEqual(
      ['Morning', 'at-10'],
    );
  });

  it('groups private hire by resource in numeric order', () => {
    const sessions = [
      createCourtSlot(10, 'Court 10'),
      createCourtSlot(11, 'Court 2'),
      createCourtSlot(12, 'Court 10'),
    ];

    expect(listItemIds(sessions, { category: 'court' })).toEqual([['at-11'], ['at-10', 'at-12']]);
  });

  it('separates the different titles of one resource', () => {
    const sessions = [
      createCourtSlot(10, 'Hall', { title: 'Badminton' }),
      createCourtSlot(11, 'Hall', { title: 'Pickleball' }),
    ];

    expect(listItemIds(sessions, { category: 'court' })).toEqual([['at-10'], ['at-11']]);
  });

  it('lists a shared court session as a row after the slots', () => {
    const sessions = [createSessionAt(10, { category: 'court' }), createCourtSlot(11, 'Court 1')];

    expect(listItemIds(sessions, { category: 'court' })).toEqual([['at-11'], 'Morning', 'at-10']);
  });

  it('lists private hire as rows when no category is chosen', () => {
    expect(listItemIds([createCourtSlot(10, 'Court 1')])).toEqual(['Morning', 'at-10']);
  });
});
