import { useBusinessPagedQuery } from './useApiQuery';
import { listBookings } from '../api/bookings';

export function usePastBookings() {
  return useBusinessPagedQuery({
    queryKey: ['bookings', 'past'],
    request: (http, cursor) => listBookings(http, { period: 'past', cursor }),
    persistence: 'recent',
  });
}
