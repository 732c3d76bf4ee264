import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getHome } from '../api/home';
import { buildQueryOptions } from './useApiQuery';
import { useApiScopes } from './useApiScopes';
import { useBusinesses } from './useBusinesses';

const HOME_QUERY = { queryKey: ['home'], request: getHome, persistence: 'always' };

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
