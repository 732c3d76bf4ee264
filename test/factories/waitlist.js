import { defineFactory } from './common';
import { createSessionSummary } from './sessions';

export const createWaitlistEntry = defineFactory({
  id: 'entry-1',
  sessionId: 'session-1',
  session: createSessionSummary(),
  userId: 'user-1',
  partySize: 1,
  position: 1,
  status: 'waiting',
});
