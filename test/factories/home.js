import { defineFactory } from './common';

export const createHome = defineFactory({
  upcomingBookings: [],
  waitlistEntries: [],
  chargeRequests: [],
  unsignedWaivers: [],
});
