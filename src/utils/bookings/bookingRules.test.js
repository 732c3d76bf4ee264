import { createBooking } from '../../../test/factories';

import { canCancelBooking, canRescheduleBooking, getCheckinWindowState } from './bookingRules';

describe('getCheckinWindowState', () => {
  it.each([
    ['17:29:59', 'not_open'],
    ['17:30:00', 'open'],
    ['18:15:00', 'open'],
    ['18:15:01', 'closed'],
  ])('at %s is %s for a window from 17:30 to 18:15', (time, expected) => {
    expect(getCheckinWindowState(createBooking(), `2027-01-14T${time}Z`)).toBe(expected);
  });
});

describe('canCancelBooking', () => {
  it.each([
    ['17:59:59', true],
    ['18:00:00', false],
  ])('at %s is %s for a start at 18:00', (time, expected) => {
    expect(canCancelBooking(createBooking(), `2027-01-14T${time}Z`)).toBe(expected);
  });

  it('is false after check-in', () => {
    const booking = createBooking({ status: 'checked_in', checkedInAt: '2027-01-14T17:30:00Z' });

    expect(canCancelBooking(booking, '2027-01-14T17:45:00Z')).toBe(false);
  });

  it('is true when the session was postponed after check-in', () => {
    const booking = createBooking({ status: 'checked_in', checkedInAt: '2027-01-14T11:50:00Z' });

    expect(canCancelBooking(booking, '2027-01-14T12:00:00Z')).toBe(true);
  });
});

describe('canRescheduleBooking', () => {
  it.each([
    ['15:59:59', true],
    ['16:00:00', false],
  ])('at %s is %s for a cutoff at 16:00', (time, expected) => {
    expect(canRescheduleBooking(createBooking(), `2027-01-14T${time}Z`)).toBe(expected);
  });

  it('is false for a companion', () => {
    expect(canRescheduleBooking(createBooking({ isBooker: false }), '2027-01-14T09:00:00Z')).toBe(
      false,
    );
  });
});
