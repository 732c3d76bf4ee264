import { expect } from '@playwright/test';
import { differenceInSeconds, milliseconds, subMinutes } from 'date-fns';

import { createUniqueEmail, createUser } from '../../../dev/api/customers';
import { createDevApi } from '../../../dev/api/devApi';
import { API_URL } from '../addresses';

import { createBusiness } from './business';
import { getLocalTime } from './localTime';

const devApi = createDevApi({ url: API_URL });

/** Arranges data on the dev server. */
export const backend = {
  devApi,
  createBusiness: (overrides) => createBusiness(devApi, overrides),
  createEmail: createUniqueEmail,
  /** Creates a user who is linked to no business. */
  createUser: (overrides) => createUser(devApi, { name: 'Maya Okafor', ...overrides }),
  /** Returns an existing user, such as a test login. */
  signInUser: (email) => createUser(devApi, { email }),

  /** @param {import('date-fns').Duration} duration */
  advanceClock: (duration) => devApi.advanceClock(milliseconds(duration) / 1000),

  /** Moves the clock to ten minutes before the start of `session`. */
  async advanceToCheckinWindow(session) {
    const { now } = await devApi.getClock();
    await devApi.advanceClock(differenceInSeconds(subMinutes(session.startsAt, 10), now));
  },

  /** Returns the code in the newest sign-in email to `email`. */
  async getAuthCode(email) {
    const findCode = async () => (await devApi.listEmails(email))[0]?.subject.match(/\d{6}/)?.[0];
    await expect.poll(findCode).toBeDefined();
    return findCode();
  },
};

/** Brings the server's clock to between 08:00 and 11:00, so that "today at 18:00" is always ahead. */
export async function advanceClockToMorning() {
  const now = new Date((await devApi.getClock()).now);
  const dayOffset = now < getLocalTime({ now, clockTime: '11:00' }) ? 0 : 1;
  const seconds = differenceInSeconds(getLocalTime({ now, clockTime: '08:00', dayOffset }), now, {
    roundingMethod: 'ceil',
  });
  if (seconds > 0) {
    await devApi.advanceClock(seconds);
  }
}
