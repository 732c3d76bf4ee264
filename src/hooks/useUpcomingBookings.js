import { selectItems, useUserQuery } from './useApiQuery';
import { listUpcomingBookings } from '../api/businesses';

/** Returns the query of the user's upcoming bookings at all businesses, soonest first. */
export function useUpcomingBookings() {
  return useUserQuery({
    queryKey: ['upcomingBookings'],
    request: listUpcomingBookings,
    select: selectItems,
    persistence: 'always',
  });
}
