import { addHours } from 'date-fns';

import { createCustomer } from './customer';
import { getEntitlementDefaults } from './entitlementDefaults';
import { getLocalTime, TIME_ZONE } from './localTime';

/** Creates a business of its own for a test, with functions that act as its staff. */
export async function createBusiness(devApi, overrides) {
  const { staffApiKey } = await devApi.createBusiness({
    name: 'Northside Studio',
    town: 'Leeds',
    timezone: TIME_ZONE,
    currency: 'GBP',
    checkinWindowMin: 30,
    offerHoldMin: 15,
    ...overrides,
  });
  const staff = devApi.createClient(staffApiKey);
  const record = await staff.patch('/staff/business', { address: '12 Canal Wharf' });
  const now = new Date((await devApi.getClock()).now);

  const business = {
    ...record,
    staff,
    createMoney: (amount) => ({ amount, currency: record.currency }),

    /** Returns the timestamp of a local time ("18:00"), counting days from the business's creation. */
    getTime: (clockTime, dayOffset) =>
      getLocalTime({ now, timeZone: record.timezone, clockTime, dayOffset }).toISOString(),

    createCustomer: (customerOverrides) => createCustomer(devApi, business, customerOverrides),

    createSession: ({ startsAt = business.getTime('18:00'), ...sessionOverrides } = {}) =>
      staff.post('/staff/sessions', {
        category: 'class',
        title: 'Vinyasa Flow',
        resourceName: 'Studio 1',
        startsAt,
        endsAt: addHours(startsAt, 1),
        capacity: 12,
        price: business.createMoney(1500),
        maxPartySize: Math.min(4, sessionOverrides.capacity ?? 4),
        cancelCutoffHours: 2,
        ...sessionOverrides,
      }),

    createWaiver: (waiverOverrides) =>
      staff.post('/staff/waivers', {
        title: 'Health declaration',
        body: 'I take part at my own risk.',
        fields: [{ key: 'contact', label: 'Emergency contact', type: 'text', required: true }],
        ...waiverOverrides,
      }),

    createProduct: (productOverrides) =>
      staff.post('/staff/products', {
        ...getEntitlementDefaults(business, productOverrides?.type),
        price: business.createMoney(12000),
        ...productOverrides,
      }),
  };
  return business;
}
