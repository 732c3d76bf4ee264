import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';

import { toZonedDate } from '../dateTime';

const PAYS_OWN_MIN_LEAD_MINUTES = 80;
const PAYMENT_WINDOW_HOURS = 24;
const PAYMENT_MIN_LEAD_HOURS = 1;
const MAX_SUGGESTION_COUNT = 6;

/** The largest party, booker included, that the session can ever take. */
export function getMaxPartySize(session) {
  return Math.min(session.maxPartySize, session.capacity);
}

export function isPaysOwnAllowed(session, now) {
  return differenceInMinutes(session.startsAt, now) >= PAYS_OWN_MIN_LEAD_MINUTES;
}

/** The `paymentDueAt` of a self-paying companion if the booker paid at `now`, in the session's offset. */
export function estimatePaymentDueAt(session, now) {
  const latestDueAt = subHours(toZonedDate(session.startsAt), PAYMENT_MIN_LEAD_HOURS);
  // date-fns returns the result in the zone of the first date.
  return formatISO(min([latestDueAt, addHours(now, PAYMENT_WINDOW_HOURS)]));
}

function isSameCompanion(first, second) {
  return first.email || second.email ? first.email === second.email : first.name === second.name;
}

/** Lists the first few `recentCompanions` who are not among `companions` yet. */
export function listSuggestedCompanions(recentCompanions, companions) {
  return recentCompanions
    .filter(
      (recentCompanion) =>
        !companions.some((companion) => isSameCompanion(companion, recentCompanion)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
