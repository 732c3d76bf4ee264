import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBusinesses } from '../businesses/useBusinesses';
import { HOME_QUERY } from '../home/useHome';
import { buildQueryOptions } from '../useApiQuery';
import { useApiScopes } from '../useApiScopes';

/** Stores Home, and so the check-in codes, of every business at which the user has a booking. */
export function useOfflinePrefetch() {
  const queryClient = useQueryClient();
  const { createBusinessScope } = useApiScopes();
  const { data: businesses } = useBusinesses();

  useEffect(() => {
    for (const { id, nextBooking } of businesses ?? []) {
      if (nextBooking) {
        queryClient.prefetchQuery(buildQueryOptions(createBusinessScope(id), HOME_QUERY));
      }
    }
  }, [businesses, createBusinessScope, queryClient]);
}
