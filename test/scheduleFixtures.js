import {
  createBooking,
  createOrder,
  createQuote,
  createScheduleDay,
  createSession,
  createSessionViewer,
  createWaitlistEntry,
} from './factories';
import { renderApp } from './renderApp';

export const HOLD = createBooking({
  status: 'pending_payment',
  holdExpiresAt: '2027-01-14T09:10:00+00:00',
});

/** The routes that take a user from Book or Claim to a loaded Checkout. */
const CHECKOUT_ROUTES = {
  'POST /bookings': HOLD,
  'POST /waitlist/:id/claim': HOLD,
  'GET /bookings/:id': HOLD,
  'GET /orders/:id': createOrder({ status: 'pending', payments: [] }),
  'POST /orders/:id/quote': createQuote(),
  'POST /bookings/:id/release': HOLD,
};

/** Returns the default session with the given properties of its `viewer` replaced. */
export function createViewedSession(viewer, overrides) {
  return createSession({ viewer: createSessionViewer(viewer), ...overrides });
}

export function renderSchedule({
  sessions = [createSession()],
  scheduleDays = [createScheduleDay()],
  routes,
  ...options
} = {}) {
  return renderApp({
    tab: 'Schedule',
    routes: {
      ...CHECKOUT_ROUTES,
      'GET /schedule-days': { items: scheduleDays },
      'GET /sessions': ({ query }) => ({
        items: sessions.filter((session) => session.startsAt.startsWith(query.date)),
      }),
      'GET /sessions/:id': ({ params }) => sessions.find((session) => session.id === params.id),
      ...routes,
    },
    ...options,
  });
}

export function renderSessionDetail({ session = createSession(), routes, ...options } = {}) {
  return renderApp({
    route: { name: 'SessionDetail', params: { sessionId: session.id } },
    routes: {
      ...CHECKOUT_ROUTES,
      'GET /sessions/:id': session,
      'POST /waitlist': createWaitlistEntry(),
      'GET /waitlist/:id': createWaitlistEntry(),
      ...routes,
    },
    ...options,
  });
}

export function renderWaitlist({ entry = createWaitlistEntry(), routes, ...options } = {}) {
  return renderSessionDetail({
    route: { name: 'Waitlist', params: { entryId: entry.id } },
    routes: { 'GET /waitlist/:id': entry, ...routes },
    ...options,
  });
}
