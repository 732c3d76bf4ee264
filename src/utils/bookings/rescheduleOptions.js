import { getSessionDate } from '../schedule/scheduleDates';

/** The most sessions that the API returns at once. A shorter page is the last. */
const PAGE_SIZE = 200;

/** Returns the `date` of the next page: the last day of a full page, which can be incomplete. */
export function getNextOptionsDate({ items }) {
  if (items.length < PAGE_SIZE) {
    return undefined;
  }
  const lastDate = getSessionDate(items.at(-1));
  return lastDate === getSessionDate(items[0]) ? undefined : lastDate;
}

/** Joins `pages`, which overlap by a day, into one list of distinct sessions. */
export function mergeOptionPages(pages) {
  const sessions = pages.flatMap((page) => page.items);
  return [...new Map(sessions.map((session) => [session.id, session])).values()];
}

/** Returns why `booking` cannot move to `session`, in a few words, or null when it can. */
export function findUnavailableReason(session, booking) {
  const partySize = booking.participants.filter(
    ({ paymentStatus }) => paymentStatus !== 'expired',
  ).length;
  if (session.viewer.bookingId) {
    return 'Booked';
  }
  if (session.remainingCapacity === 0) {
    return 'Full';
  }
  if (partySize > session.remainingCapacity) {
    return `Only ${session.remainingCapacity} left`;
  }
  return partySize > session.maxPartySize ? `Limit of ${session.maxPartySize}` : null;
}
