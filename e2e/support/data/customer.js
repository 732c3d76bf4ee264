import { bookSession, createUser, linkUser } from '../../../dev/api/customers';

import { getEntitlementDefaults } from './entitlementDefaults';

/**
 * Creates a user who is linked to `business`, with functions that act as or on that customer. Pass
 * another customer's `email` to link the same user to a second business.
 */
export async function createCustomer(devApi, business, { name = 'Maya Okafor', email } = {}) {
  const { staff } = business;
  const user = await linkUser(devApi, await createUser(devApi, { name, email }), business.id);
  const { customerId } = await staff.post('/staff/customers', {
    email: user.email,
    name: name || 'New customer',
  });

  return {
    ...user,
    customerId,

    book: (session, options) => bookSession(devApi, user, session.id, options),

    joinWaitlist: (session, partySize = 1) =>
      user.http.post('/waitlist', { sessionId: session.id, partySize }),

    issueEntitlement: (overrides) =>
      staff.post('/staff/entitlements', {
        customerId,
        ...getEntitlementDefaults(business, overrides?.type),
        ...overrides,
      }),

    addCredit: (delta) =>
      staff.post('/staff/ledger-entries', {
        customerId,
        kind: 'credit',
        delta,
        reason: 'Top-up at the desk',
      }),

    createChargeRequest: (overrides) =>
      staff.post('/staff/charge-requests', {
        customerId,
        amount: business.createMoney(2000),
        reason: 'Mat hire',
        method: 'credit',
        expiresAt: business.getTime('18:00', 2),
        ...overrides,
      }),
  };
}
