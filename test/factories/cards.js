import { defineFactory } from './common';

export const createCardSummary = defineFactory({ brand: 'visa', last4: '4242' });

export const createSavedCard = defineFactory({
  ...createCardSummary(),
  id: 'card-1',
  userId: 'user-1',
  expMonth: 8,
  expYear: 2029,
  isExpired: false,
});
