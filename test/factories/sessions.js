import { createMoney, defineFactory } from './common';

export const createSessionSummary = defineFactory({
  id: 'session-1',
  category: 'class',
  title: 'Vinyasa Flow',
  resourceName: 'Studio 1',
  startsAt: '2027-01-14T18:00:00+00:00',
  endsAt: '2027-01-14T19:00:00+00:00',
  pricingUnit: 'participant',
  status: 'open',
});

export const createSessionViewer = defineFactory({ price: createMoney(1500), isMemberRate: false });

export const createSession = defineFactory({
  ...createSessionSummary(),
  businessId: 'business-1',
  capacity: 12,
  bookedCount: 4,
  remainingCapacity: 8,
  price: createMoney(1500),
  maxPartySize: 4,
  cancelCutoffHours: 2,
  waiverIds: [],
  revision: 1,
  viewer: createSessionViewer(),
});

/** Returns the default session with the given properties of its `viewer` replaced. */
export function createSessionWithViewer(viewer, overrides) {
  return createSession({ viewer: createSessionViewer(viewer), ...overrides });
}

export const createScheduleDay = defineFactory({ date: '2027-01-14', categories: ['class'] });
