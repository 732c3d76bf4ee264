import { defineFactory, NOW } from './common';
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

export const createOffer = defineFactory({
  ...createWaitlistEntry(),
  status: 'offered',
  offeredAt: NOW,
  offerExpiresAt: '2027-01-14T09:15:00+00:00',
});
