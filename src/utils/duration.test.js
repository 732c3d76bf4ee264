import { formatCountdown, formatTimeSpan, formatTimeUntil } from './duration';

describe('formatTimeSpan', () => {
  it.each([
    ['2027-01-14T19:30:00Z', '90 min'],
    ['2027-01-14T20:00:00Z', '2 h'],
    ['2027-01-14T20:30:00Z', '2 h 30 min'],
  ])('formats 18:00 to %s as "%s"', (endsAt, expected) => {
    expect(formatTimeSpan('2027-01-14T18:00:00Z', endsAt)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [3_909_000, '1:05:09'],
    [582_000, '9:42'],
    [1, '0:01'],
    [-5_000, '0:00'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatTimeUntil', () => {
  it.each([
    ['2027-01-14T18:00:00Z', 'now'],
    ['2027-01-14T18:00:01Z', 'in 1 min'],
    ['2027-01-14T19:00:00Z', 'in 1 hour'],
    ['2027-01-17T17:00:00Z', 'in 3 days'],
  ])('formats %s as "%s" at 18:00 on 14 January', (timestamp, expected) => {
    expect(formatTimeUntil(timestamp, Date.parse('2027-01-14T18:00:00Z'))).toBe(expected);
  });
});
