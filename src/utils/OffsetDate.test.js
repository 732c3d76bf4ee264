import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { subHours } from 'date-fns/subHours';

import { OffsetDate } from './OffsetDate';

const EPOCH_MS = Date.parse('2026-12-31T20:00:00Z');

it.each([
  ['+05:30', 'Fri 1 Jan 2027 01:30 GMT+5:30'],
  ['-03:30', 'Thu 31 Dec 2026 16:30 GMT-3:30'],
  ['+00:00', 'Thu 31 Dec 2026 20:00 GMT+0'],
])('is formatted at the offset %s', (utcOffset, expectedText) => {
  expect(format(new OffsetDate(EPOCH_MS, utcOffset), 'EEE d MMM yyyy HH:mm O')).toBe(expectedText);
});

it('keeps its offset through date-fns arithmetic', () => {
  const earlierDate = subHours(new OffsetDate(EPOCH_MS, '+05:30'), 2);

  expect(formatISO(earlierDate)).toBe('2026-12-31T23:30:00+05:30');
});
