import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId, useRef } from 'react';

import { useUserCache } from './useApiCache';
import { useApiScopes } from './useApiScopes';

/**
 * Any other property is passed to TanStack Query.
 *
 * @typedef {object} ApiMutationOptions
 * @property {(http: import('../api/httpClient').HttpClient, variables: any) => Promise<any>} request
 * @property {(result: any) => unknown[]} [getResultQueryKey] Names the query whose data the result
 *   replaces, so that the screen changes before the refetch ends.
 * @property {boolean} [shouldRefetch] By default all of the user's queries go stale when the
 *   mutation settles. A failure counts too: it usually means that the cache is out of date.
 * @property {boolean} [isSerial] Runs overlapping calls in order. By default a call made while
 *   another is pending sends nothing.
 */

/** @param {ApiMutationOptions} options For requests that must not carry the token. */
export function useAnonymousMutation(options) {
  return useScopedMutation(useApiScopes().anonymous, { shouldRefetch: false, ...options });
}

/** @param {ApiMutationOptions} options */
export function useUserMutation(options) {
  return useScopedMutation(useApiScopes().user, options);
}

/** @param {ApiMutationOptions} options */
export function useBusinessMutation(options) {
  return useScopedMutation(useApiScopes().business, options);
}

function useScopedMutation(
  scope,
  { request, getResultQueryKey, shouldRefetch = true, isSerial = false, ...options },
) {
  const queryClient = useQueryClient();
  const userCache = useUserCache();
  const queueId = useId();

  async function sendRequest(variables) {
    const result = await request(scope.http, variables);
    if (getResultQueryKey) {
      queryClient.setQueryData([...scope.queryKey, ...getResultQueryKey(result)], result);
    }
    return result;
  }

  function startRefetch() {
    if (shouldRefetch) {
      userCache.invalidate();
    }
  }

  const mutation = useMutation({
    mutationFn: (variables) => sendRequest(variables).finally(startRefetch),
    scope: isSerial ? { id: queueId } : undefined,
    ...options,
  });
  const singleFlightCalls = useSingleFlight(mutation.mutateAsync);

  return isSerial ? mutation : { ...mutation, ...singleFlightCalls };
}

/** A second tap can arrive before `isPending` has disabled the button. */
function useSingleFlight(startMutation) {
  const pendingResultRef = useRef(null);

  const mutateAsync = useCallback(
    (variables, callbacks) => {
      if (!pendingResultRef.current) {
        pendingResultRef.current = startMutation(variables, callbacks).finally(() => {
          pendingResultRef.current = null;
        });
      }
      return pendingResultRef.current;
    },
    [startMutation],
  );

  const mutate = useCallback(
    (variables, callbacks) => {
      // The caller reads the failure from the mutation's `error`.
      mutateAsync(variables, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  return { mutate, mutateAsync };
}
