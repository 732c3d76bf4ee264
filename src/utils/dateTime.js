import { millisecondsInDay } from 'date-fns/constants';
import { constructFrom } from 'date-fns/constructFrom';
import { format } from 'date-fns/format';

import { OffsetDate } from './OffsetDate';

/**
 * An RFC 3339 string is shown in the UTC offset that it carries, which is its business's. Epoch
 * milliseconds and dates are shown in the phone's time zone.
 *
 * @typedef {string|number|Date} Timestamp
 */

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Uses the timestamp's offset and not an IANA zone name, which Hermes can reject. */
export function toZonedDate(timestamp) {
  if (typeof timestamp !== 'string') {
    return new Date(timestamp);
  }
  const offset = timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
  return new OffsetDate(Date.parse(timestamp), offset);
}

/** "GMT+9", or null when the phone has the same offset at that instant. */
export function formatZoneName(timestamp) {
  const date = toZonedDate(timestamp);
  const isPhoneOffset = date.getTimezoneOffset() === new Date(timestamp).getTimezoneOffset();
  return isPhoneOffset ? null : format(date, 'O');
}

/** "18:00", never with a zone: for columns whose screen names the zone once. */
export function formatTime(timestamp) {
  return format(toZonedDate(timestamp), 'HH:mm');
}

/** "18:00", or "18:00 GMT+9" when the phone's offset differs. */
export function formatZonedTime(timestamp) {
  const zoneName = formatZoneName(timestamp);
  return zoneName ? `${formatTime(timestamp)} ${zoneName}` : formatTime(timestamp);
}

/** "18:30–19:30" */
export function formatTimeRange(startsAt, endsAt) {
  return `${formatTime(startsAt)}–${formatZonedTime(endsAt)}`;
}

/** Counts the days from 1 January 1970 to the calendar day of `date`, in its own zone. */
function getEpochDay(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

function findRelativeDayName(timestamp, now) {
  const date = toZonedDate(timestamp);
  return now && RELATIVE_DAY_NAMES[getEpochDay(date) - getEpochDay(constructFrom(date, now))];
}

/** "Thu 14 Jan". Given `now`, "Yesterday", "Today" or "Tomorrow" where one applies. */
export function formatDay(timestamp, now) {
  return findRelativeDayName(timestamp, now) ?? format(toZonedDate(timestamp), 'EEE d MMM');
}

/** "Thu 14 Jan, 18:00". Given `now`, "Today, 18:00" where that applies. */
export function formatDayTime(timestamp, now) {
  return `${formatDay(timestamp, now)}, ${formatZonedTime(timestamp)}`;
}

/** `formatDayTime` for the middle of a sentence: "tomorrow, 09:41". */
export function formatInlineDayTime(timestamp, now) {
  const day = findRelativeDayName(timestamp, now)?.toLowerCase() ?? formatDay(timestamp);
  return `${day}, ${formatZonedTime(timestamp)}`;
}

/** For after "until" or "by": "17:00 today", and otherwise as `formatInlineDayTime`. */
export function formatDeadline(timestamp, now) {
  return findRelativeDayName(timestamp, now) === 'Today'
    ? `${formatZonedTime(timestamp)} today`
    : formatInlineDayTime(timestamp, now);
}

/** "12 Jan" */
export function formatDayMonth(timestamp) {
  return format(toZonedDate(timestamp), 'd MMM');
}

/** "12 Jan 2027" */
export function formatFullDate(timestamp) {
  return format(toZonedDate(timestamp), 'd MMM yyyy');
}

/** "12 Jan 2027, 09:41" */
export function formatFullDateTime(timestamp) {
  return `${formatFullDate(timestamp)}, ${formatZonedTime(timestamp)}`;
}

/** "January 2027" */
export function formatMonth(timestamp) {
  return format(toZonedDate(timestamp), 'MMMM yyyy');
}
