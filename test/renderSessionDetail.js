import { CHECKOUT_ROUTES } from './checkoutRoutes';
import { createSession, createWaitlistEntry } from './factories';
import { renderApp } from './renderApp';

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
