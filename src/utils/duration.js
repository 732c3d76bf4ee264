import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { pluralize } from './text';

/** "50 min" below two hours, then "2 h" or "2 h 30 min". */
export function formatTimeSpan(startsAt, endsAt) {
  const totalMinutes = differenceInMinutes(endsAt, startsAt);
  if (totalMinutes < 120) {
    return `${totalMinutes} min`;
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** "9:42" or "1:05:09". Rounds up, so that it reads "0:00" only once the deadline has passed. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "in 25 min", "in 3 hours" or "in 3 days"; "now" once `timestamp` has passed. */
export function formatTimeUntil(timestamp, now) {
  const minutes = differenceInMinutes(timestamp, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) {
    return 'now';
  }
  if (minutes < 60) {
    return `in ${minutes} min`;
  }
  const hours = Math.round(minutes / 60);
  return `in ${hours < 24 ? pluralize(hours, 'hour') : pluralize(Math.round(hours / 24), 'day')}`;
}
