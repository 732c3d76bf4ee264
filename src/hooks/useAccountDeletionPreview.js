import { useUserQuery } from './useApiQuery';
import { getAccountDeletionPreview } from '../api/account';

/** Returns the query of what deletion refunds and forfeits. It is not cached, as cutoffs pass. */
export function useAccountDeletionPreview() {
  return useUserQuery({
    queryKey: ['accountDeletionPreview'],
    request: getAccountDeletionPreview,
    gcTime: 0,
  });
}
