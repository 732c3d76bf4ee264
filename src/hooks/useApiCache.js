import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiScopes } from './useApiScopes';

/** Returns the cache behind `useUserQuery`. With no key, `invalidate` covers businesses too. */
export function useUserCache() {
  return useScopedCache(useApiScopes().user);
}

/** Returns the cache behind `useBusinessQuery`. */
export function useBusinessCache() {
  return useScopedCache(useApiScopes().business);
}

function useScopedCache(scope) {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const addPrefix = (queryKey) => [...scope.queryKey, ...queryKey];
    return {
      getData: (queryKey) => queryClient.getQueryData(addPrefix(queryKey)),
      getState: (queryKey) => queryClient.getQueryState(addPrefix(queryKey)),
      setData: (queryKey, updater) => queryClient.setQueryData(addPrefix(queryKey), updater),
      invalidate: (queryKey = []) =>
        queryClient.invalidateQueries({ queryKey: addPrefix(queryKey) }),
    };
  }, [queryClient, scope]);
}
