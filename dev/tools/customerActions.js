import { addDays } from 'date-fns/addDays';

import { getServerTime } from '../../src/stores/clockStore';

/** In minor units of the business's currency. */
const AMOUNT = 2000;

export const CUSTOMER_ACTIONS = [
  { title: 'Request a charge to credit', run: (context) => requestCharge(context, 'credit') },
  { title: 'Request a charge to a card', run: (context) => requestCharge(context, 'card') },
  { title: 'Add credit', run: addCredit },
  { title: 'Issue a pack', run: issuePack },
  { title: 'Create a voucher code', run: createVoucherCode },
  { title: 'Publish a new version of each form', run: reviseWaivers },
];

function requestCharge({ staff, business, customerId }, method) {
  return staff.post('/staff/charge-requests', {
    customerId,
    method,
    amount: { amount: AMOUNT, currency: business.currency },
    reason: 'Equipment hire',
    expiresAt: addDays(getServerTime(), 2),
  });
}

function addCredit({ staff, customerId }) {
  return staff.post('/staff/ledger-entries', {
    customerId,
    kind: 'credit',
    delta: AMOUNT,
    reason: 'Goodwill credit',
  });
}

function issuePack({ staff, customerId }) {
  return staff.post('/staff/entitlements', {
    customerId,
    type: 'pack',
    name: '5-visit pack',
    creditsTotal: 5,
    coversCompanions: true,
  });
}

async function createVoucherCode({ staff, business }) {
  const { code } = await staff.post('/staff/entitlements', {
    type: 'voucher',
    name: 'Gift voucher',
    valueLeft: { amount: AMOUNT, currency: business.currency },
  });
  return { report: `The code is ${code}` };
}

async function reviseWaivers({ staff }) {
  const { items: waivers } = await staff.get('/staff/waivers');
  if (waivers.length === 0) {
    throw new Error('The business has no waivers.');
  }
  for (const { id, title, body, fields } of waivers) {
    await staff.put(`/staff/waivers/${id}`, { title, body, fields });
  }
}
