import { listRecentCompanions } from '../../api/companions';
import { selectItems, useBusinessQuery } from '../useApiQuery';

export function useRecentCompanions() {
  return useBusinessQuery({
    queryKey: ['bookings', 'companions'],
    request: listRecentCompanions,
    select: selectItems,
  });
}
