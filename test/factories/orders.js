import { createCardSummary } from './cards';
import { createMoney, defineFactory, NOW, SCOPE_IDS } from './common';

export const createOrderLine = defineFactory({
  label: 'Vinyasa Flow',
  amount: createMoney(1500),
  listPrice: createMoney(1500),
  isMemberRate: false,
  isOwnLine: true,
  isAdvance: false,
});

export const createPayment = defineFactory({
  method: 'card',
  amount: createMoney(1500),
  card: createCardSummary(),
});

export const createRefund = defineFactory(createPayment());

const PRICING = {
  lines: [createOrderLine()],
  total: createMoney(1500),
  payments: [createPayment()],
};

/** Paid by card by default. */
export const createOrder = defineFactory({
  ...SCOPE_IDS,
  ...PRICING,
  id: 'order-1',
  kind: 'booking',
  title: 'Vinyasa Flow',
  refunds: [],
  status: 'paid',
  receiptNo: 1042,
  bookingId: 'booking-1',
  createdAt: NOW,
  paidAt: NOW,
});

export const createPendingOrder = defineFactory({
  ...createOrder(),
  status: 'pending',
  payments: [],
  receiptNo: undefined,
  paidAt: undefined,
});

export const CHALLENGE_URL = 'https://bank.test/challenge';

export const createChallengedOrder = defineFactory({
  ...createPendingOrder(),
  challengeUrl: CHALLENGE_URL,
  lastPaymentAttempt: { status: 'requires_challenge' },
});

export const createQuote = defineFactory({
  ...PRICING,
  quoteHash: 'quote-hash',
  hasPassChoice: false,
  skippedEntitlements: [],
});
