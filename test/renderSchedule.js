import { CHECKOUT_ROUTES } from './checkoutRoutes';
import { createScheduleDay, createSession } from './factories';
import { renderApp } from './renderApp';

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
