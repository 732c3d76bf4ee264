import { createMoney, defineFactory, NOW, SCOPE_IDS } from './common';

const ENTITLEMENT = {
  ...SCOPE_IDS,
  status: 'active',
  validFrom: '2027-01-01T00:00:00+00:00',
  categories: [],
  coversCompanions: false,
};

export const createPack = defineFactory({
  ...ENTITLEMENT,
  id: 'pack-1',
  type: 'pack',
  name: '10-class pack',
  creditsTotal: 10,
  creditsLeft: 5,
});

export const createPass = defineFactory({
  ...ENTITLEMENT,
  id: 'pass-1',
  type: 'pass',
  name: 'Monthly pass',
});

export const createMembership = defineFactory({
  ...ENTITLEMENT,
  id: 'membership-1',
  type: 'membership',
  name: 'Studio membership',
});

export const createVoucher = defineFactory({
  ...ENTITLEMENT,
  id: 'voucher-1',
  type: 'voucher',
  name: 'Gift voucher',
  valueLeft: createMoney(2000),
  code: 'GIFT2027ABCD',
});

export const createWallet = defineFactory({
  entitlements: [],
  creditBalance: createMoney(0),
  pointsBalance: 0,
});

export const createEntitlementUsage = defineFactory({
  id: 'usage-1',
  delta: -1,
  balanceAfter: 5,
  reason: 'Vinyasa Flow',
  orderId: 'order-1',
  at: NOW,
});

export const createLedgerEntry = defineFactory({
  ...SCOPE_IDS,
  id: 'ledger-entry-1',
  kind: 'credit',
  delta: 2000,
  balanceAfter: 2000,
  reason: 'Top-up at the desk',
  at: NOW,
});
