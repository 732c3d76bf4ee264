import { selectItems, useBusinessQuery } from './useApiQuery';
import { listRecentCompanions } from '../api/companions';

export function useRecentCompanions() {
  return useBusinessQuery({
    queryKey: ['bookings', 'companions'],
    request: listRecentCompanions,
    select: selectItems,
  });
}
