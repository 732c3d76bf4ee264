import { createScheduleDay } from '../../../test/factories';

import {
  getBusinessDate,
  getSessionDate,
  listScheduleDates,
  listSessionDates,
} from './scheduleDates';

describe('getBusinessDate', () => {
  it.each([
    ['+09:00', '2027-01-15'],
    ['+00:00', '2027-01-14'],
    ['-08:00', '2027-01-14'],
  ])('is the calendar day at offset %s', (utcOffset, expected) => {
    expect(getBusinessDate(Date.parse('2027-01-14T16:00:00Z'), utcOffset)).toBe(expected);
  });
});

describe('getSessionDate', () => {
  it('is the day at the business, not the UTC day', () => {
    expect(getSessionDate({ startsAt: '2027-01-15T07:00:00+09:00' })).toBe('2027-01-15');
  });
});

describe('listScheduleDates', () => {
  it('reaches the last date with a session', () => {
    expect(listScheduleDates('2027-01-14', '2027-04-02').at(-1)).toBe('2027-04-02');
  });

  it('lists two weeks when the schedule is shorter', () => {
    expect(listScheduleDates('2027-01-14', '2027-01-15')).toHaveLength(14);
  });

  it('neither skips nor repeats a day across a clock change', () => {
    expect(listScheduleDates('2027-03-27').slice(0, 3)).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
    ]);
  });
});

describe('listSessionDates', () => {
  it('keeps the dates that have the category', () => {
    const scheduleDays = [
      createScheduleDay({ date: '2027-01-14', categories: ['class'] }),
      createScheduleDay({ date: '2027-01-30', categories: ['class', 'event'] }),
    ];

    expect(listSessionDates(scheduleDays, 'event')).toEqual(['2027-01-30']);
  });
});
