import { TZDate } from '@date-fns/tz';
import { addDays, set } from 'date-fns';

/** The time zone of the browser and, by default, of each business. */
export const TIME_ZONE = 'Europe/London';

/** Returns the instant of `clockTime` ("18:00") in `timeZone`, `dayOffset` days after `now`. */
export function getLocalTime({ now, timeZone = TIME_ZONE, clockTime, dayOffset = 0 }) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  const day = addDays(new TZDate(now, timeZone), dayOffset);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}
