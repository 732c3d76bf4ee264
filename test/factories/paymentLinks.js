import { createBusiness } from './businesses';
import { createMoney, defineFactory } from './common';
import { createSessionSummary } from './sessions';

export const createPaymentLink = defineFactory({
  status: 'awaiting',
  isInvitedUser: true,
  maskedEmail: 'm•••@example.com',
  bookerName: 'Jo Park',
  business: createBusiness(),
  session: createSessionSummary(),
  price: createMoney(1500),
  paymentDueAt: '2027-01-14T17:00:00+00:00',
  bookingId: 'booking-1',
});
