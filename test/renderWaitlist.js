import { createWaitlistEntry } from './factories';
import { renderSessionDetail } from './renderSessionDetail';

export function renderWaitlist({ entry = createWaitlistEntry(), routes, ...options } = {}) {
  return renderSessionDetail({
    route: { name: 'Waitlist', params: { entryId: entry.id } },
    routes: { 'GET /waitlist/:id': entry, ...routes },
    ...options,
  });
}
