import { toZonedDate } from '../dateTime';
import { formatTimeSpan } from '../duration';

import { getSessionState, hasSessionStarted, isPrivateHire } from './sessionState';

/**
 * @typedef {{type: 'heading', key: string, title: string}
 *   | {type: 'session', key: string, session: object}
 *   | {type: 'resource', key: string, sessions: object[]}} ScheduleItem
 */

const SLOT_CATEGORIES = ['court', 'treatment'];
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

// Hermes has no `Map.groupBy`.
function groupSessions(sessions, getKey) {
  const sessionsByKey = new Map();
  for (const session of sessions) {
    const key = getKey(session);
    if (!sessionsByKey.has(key)) {
      sessionsByKey.set(key, []);
    }
    sessionsByKey.get(key).push(session);
  }
  return [...sessionsByKey];
}

function getPartOfDay(session) {
  const hour = toZonedDate(session.startsAt).getHours();
  if (hour < AFTERNOON_START_HOUR) {
    return 'Morning';
  }
  return hour < EVENING_START_HOUR ? 'Afternoon' : 'Evening';
}

// One resource can host several treatments or lengths of hire, and a card describes only one.
function getResourceKey({ resourceName, title, startsAt, endsAt }) {
  return [resourceName, title, formatTimeSpan(startsAt, endsAt)].join('\n');
}

function buildResourceItems(sessions) {
  return groupSessions(sessions, getResourceKey)
    .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey, 'en', { numeric: true }))
    .map(([key, resourceSessions]) => ({ type: 'resource', key, sessions: resourceSessions }));
}

function buildRowItems(sessions) {
  return groupSessions(sessions, getPartOfDay).flatMap(([title, partSessions]) => [
    { type: 'heading', key: title, title },
    ...partSessions.map((session) => ({ type: 'session', key: session.id, session })),
  ]);
}

// Booking closes at the start, but the user's own session stays until it ends.
function isSessionListed(session, now) {
  return getSessionState(session) === 'booked'
    ? now < Date.parse(session.endsAt)
    : !hasSessionStarted(session, now);
}

/**
 * Turns one day's `sessions`, ordered by start time, into the items of the schedule list.
 *
 * @param {{category: string|null, now: number}} filter A null `category` lists every category.
 * @returns {ScheduleItem[]}
 */
export function buildScheduleItems(sessions, { category, now }) {
  const listedSessions = sessions.filter(
    (session) => (!category || session.category === category) && isSessionListed(session, now),
  );
  if (!SLOT_CATEGORIES.includes(category)) {
    return buildRowItems(listedSessions);
  }
  return [
    ...buildResourceItems(listedSessions.filter(isPrivateHire)),
    ...buildRowItems(listedSessions.filter((session) => !isPrivateHire(session))),
  ];
}
