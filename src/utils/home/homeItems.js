import { isBookingUpcoming } from '../bookings/bookingRules';
import { getChargeStatus } from '../chargeRequests/chargeRequests';
import { getWaitlistState } from '../waitlist/waitlistState';

/** Returns `home` without what has ended by `now`. A cached copy can be days old while offline. */
export function removeEndedItems(home, now) {
  return {
    ...home,
    upcomingBookings: home.upcomingBookings.filter((booking) => isBookingUpcoming(booking, now)),
    waitlistEntries: home.waitlistEntries.filter((entry) =>
      ['waiting', 'offered'].includes(getWaitlistState(entry, now)),
    ),
    chargeRequests: home.chargeRequests.filter(
      (chargeRequest) => getChargeStatus(chargeRequest, now) === 'pending',
    ),
  };
}
