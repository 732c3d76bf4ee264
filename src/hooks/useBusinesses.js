import { selectItems, useUserQuery } from './useApiQuery';
import { listBusinesses } from '../api/businesses';

/** Returns the query of the businesses that the user is linked to. */
export function useBusinesses() {
  return useUserQuery({
    queryKey: ['businesses'],
    request: listBusinesses,
    select: selectItems,
    persistence: 'always',
  });
}
