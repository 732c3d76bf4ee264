import { BookingsScreen } from '../../screens/bookings/BookingsScreen';
import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import { SessionDetailScreen } from '../../screens/schedule/SessionDetailScreen';
import { WaitlistScreen } from '../../screens/waitlist/WaitlistScreen';

/** @type {import('./screenGroups').ScreenGroups} */
export const scheduleScreens = {
  tabs: { Schedule: ScheduleScreen, Bookings: BookingsScreen },
  business: { SessionDetail: SessionDetailScreen, Waitlist: WaitlistScreen },
};
