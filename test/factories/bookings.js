import { defineFactory, NOW, SCOPE_IDS } from './common';
import { createRefund } from './orders';
import { createSessionSummary } from './sessions';

/** The booker by default. */
export const createParticipant = defineFactory({
  id: 'participant-1',
  name: 'Maya Okafor',
  isCaller: true,
  paysOwn: false,
  paymentStatus: 'paid',
});

export const createCompanion = defineFactory({
  name: 'Jo Park',
  email: 'jo@example.com',
  paysOwn: false,
});

const BOOKING_IDENTITY = {
  id: 'booking-1',
  businessId: 'business-1',
  sessionId: 'session-1',
  session: createSessionSummary(),
  status: 'confirmed',
};

export const createBookingSummary = defineFactory({
  ...BOOKING_IDENTITY,
  businessName: 'Northside Studio',
});

export const createBooking = defineFactory({
  ...BOOKING_IDENTITY,
  ...SCOPE_IDS,
  isBooker: true,
  participants: [createParticipant()],
  waivers: [],
  orderId: 'order-1',
  checkinCode: 'K7M2Q9XA',
  cancelCutoffAt: '2027-01-14T16:00:00+00:00',
  checkinOpensAt: '2027-01-14T17:30:00+00:00',
  checkinClosesAt: '2027-01-14T18:15:00+00:00',
  createdAt: NOW,
});

export const createHold = defineFactory({
  ...createBooking(),
  status: 'pending_payment',
  holdExpiresAt: '2027-01-14T09:10:00+00:00',
  checkinCode: undefined,
});

export const createCancellationPreview = defineFactory({
  isRefundable: true,
  cancelCutoffAt: '2027-01-14T16:00:00+00:00',
  items: [createRefund()],
  companions: [],
});
