import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { OffsetDate } from '../OffsetDate';

/** @typedef {string} ScheduleDate A calendar day in the business's time zone, as `YYYY-MM-DD`. */

const DATE_PATTERN = 'yyyy-MM-dd';
const MIN_DATE_COUNT = 14;

/** @returns {ScheduleDate} The day that it is at `now` for a business at `utcOffset`. */
export function getBusinessDate(now, utcOffset) {
  return format(new OffsetDate(now, utcOffset), DATE_PATTERN);
}

/** @returns {ScheduleDate} `startsAt` carries the business's offset, so its date part is local. */
export function getSessionDate(session) {
  return session.startsAt.slice(0, DATE_PATTERN.length);
}

/** Formats a `ScheduleDate` with a date-fns `pattern`. */
export function formatScheduleDate(date, pattern) {
  return format(parseISO(date), pattern);
}

export function addScheduleDays(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

/** Lists every day from `today` to `lastDate`, and at least two weeks of them. */
export function listScheduleDates(today, lastDate = today) {
  const dateCount = differenceInCalendarDays(parseISO(lastDate), parseISO(today)) + 1;
  return Array.from({ length: Math.max(dateCount, MIN_DATE_COUNT) }, (_, index) =>
    addScheduleDays(today, index),
  );
}

/** Lists the dates in `scheduleDays` with a session of `category`, or of any when it is null. */
export function listSessionDates(scheduleDays, category) {
  return scheduleDays
    .filter((day) => !category || day.categories.includes(category))
    .map((day) => day.date);
}
