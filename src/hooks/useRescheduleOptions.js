import { useBusinessPagedQuery } from './useApiQuery';
import { listRescheduleOptions } from '../api/bookings';
import { getNextOptionsDate, mergeOptionPages } from '../utils/bookings/rescheduleOptions';

/** The sessions that a booking can move to, soonest first. */
export function useRescheduleOptions(bookingId) {
  return useBusinessPagedQuery({
    queryKey: ['bookings', 'rescheduleOptions', bookingId],
    request: (http, date) => listRescheduleOptions(http, bookingId, date),
    getNextPageParam: getNextOptionsDate,
    select: ({ pages }) => mergeOptionPages(pages),
    staleTime: 0,
  });
}
