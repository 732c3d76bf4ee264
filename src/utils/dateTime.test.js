import { formatISO } from 'date-fns/formatISO';

import {
  formatDay,
  formatDayMonth,
  formatDeadline,
  formatFullDate,
  formatInlineDayTime,
  formatMonth,
  formatTime,
  formatTimeRange,
  formatZoneName,
} from './dateTime';

describe('formatTime', () => {
  it.each([
    '2027-04-01T18:00:00+01:00',
    '2027-01-14T18:00:00Z',
    '2027-01-14T18:00:00.123456-03:30',
  ])('shows %s in its own offset', (timestamp) => {
    expect(formatTime(timestamp)).toBe('18:00');
  });
});

// No time zone has the offset +05:15, so it differs from that of any machine that runs the tests.
describe('formatZoneName', () => {
  it('names an offset that differs from the phone’s', () => {
    expect(formatZoneName('2027-01-14T18:00:00+05:15')).toBe('GMT+5:15');
  });

  it('returns null for the phone’s own offset', () => {
    expect(formatZoneName(formatISO(new Date(2027, 0, 14, 18)))).toBeNull();
  });
});

describe('formatTimeRange', () => {
  it('names the zone once', () => {
    const actual = formatTimeRange('2027-01-14T18:30:00+05:15', '2027-01-14T19:30:00+05:15');

    expect(actual).toBe('18:30–19:30 GMT+5:15');
  });
});

describe('formatDay', () => {
  const oneAmOnThursdayInTokyo = Date.parse('2027-01-13T16:00:00Z');

  it.each([
    ['2027-01-13T23:00:00+09:00', 'Yesterday'],
    ['2027-01-14T23:00:00+09:00', 'Today'],
    ['2027-01-15T00:00:00+09:00', 'Tomorrow'],
    ['2027-01-16T00:00:00+09:00', 'Sat 16 Jan'],
  ])('names %s "%s" by the calendar of its own offset', (timestamp, expected) => {
    expect(formatDay(timestamp, oneAmOnThursdayInTokyo)).toBe(expected);
  });

  it('gives the date when now is omitted', () => {
    expect(formatDay('2027-01-14T23:00:00+09:00')).toBe('Thu 14 Jan');
  });
});

describe('formatInlineDayTime', () => {
  const now = Date.parse('2027-01-14T09:00:00+05:15');

  it('lower-cases a relative day', () => {
    expect(formatInlineDayTime('2027-01-15T09:41:00+05:15', now)).toBe('tomorrow, 09:41 GMT+5:15');
  });

  it('keeps the capitals of a date', () => {
    expect(formatInlineDayTime('2027-01-18T09:41:00+05:15', now)).toBe(
      'Mon 18 Jan, 09:41 GMT+5:15',
    );
  });
});

describe('formatDeadline', () => {
  const now = Date.parse('2027-01-14T09:00:00+05:15');

  it('puts the time first on the same day', () => {
    expect(formatDeadline('2027-01-14T17:00:00+05:15', now)).toBe('17:00 GMT+5:15 today');
  });

  it('puts the day first on a later day', () => {
    expect(formatDeadline('2027-01-15T17:00:00+05:15', now)).toBe('tomorrow, 17:00 GMT+5:15');
  });
});

describe('dates just after midnight in the timestamp’s offset', () => {
  it.each([
    ['1 Jan', formatDayMonth],
    ['1 Jan 2027', formatFullDate],
    ['January 2027', formatMonth],
  ])('reads "%s"', (expected, formatTimestamp) => {
    expect(formatTimestamp('2027-01-01T00:30:00+09:00')).toBe(expected);
  });
});

it('formats without Intl.DateTimeFormat, which is slow to reject an offset on Hermes', () => {
  const constructFormat = jest.spyOn(Intl, 'DateTimeFormat');

  formatInlineDayTime('2027-01-14T18:00:00+05:20', Date.parse('2027-01-14T09:00:00Z'));

  expect(constructFormat).not.toHaveBeenCalled();
});
