import { createMoney, defineFactory, NOW, SCOPE_IDS } from './common';

export const createChargeRequest = defineFactory({
  ...SCOPE_IDS,
  id: 'charge-request-1',
  amount: createMoney(2000),
  reason: 'Mat hire',
  method: 'credit',
  status: 'pending',
  expiresAt: '2027-01-16T09:00:00+00:00',
  createdAt: NOW,
});
