/** The server's time when a test starts: a Thursday morning in London. */
export const NOW = '2027-01-14T09:00:00+00:00';

/** The ids that every record of the default user at the default business carries. */
export const SCOPE_IDS = { businessId: 'business-1', userId: 'user-1' };

/** @param {number} amount In minor units. */
export function createMoney(amount, currency = 'GBP') {
  return { amount, currency };
}

/** Returns a function that builds a copy of `defaults` with the given properties replaced. */
export function defineFactory(defaults) {
  return (overrides) => ({ ...defaults, ...overrides });
}
