import { useInfiniteQuery, usePrefetchQuery, useQuery } from '@tanstack/react-query';

import { useApiScopes } from './useApiScopes';

/**
 * Any other property is passed to TanStack Query.
 *
 * @typedef {object} ApiQueryOptions
 * @property {unknown[]} queryKey Unique within the scope, whose prefix is added.
 * @property {(http: import('../api/httpClient').HttpClient, cursor?: string) => Promise<any>} request
 * @property {'always' | 'recent'} [persistence] Stores the data on the phone for offline use.
 *   `recent` data shares a size limit, and the oldest is dropped first.
 */

/** @param {ApiQueryOptions} options */
export function useUserQuery(options) {
  return useQuery(buildQueryOptions(useApiScopes().user, options));
}

/** @param {ApiQueryOptions} options */
export function useBusinessQuery(options) {
  return useQuery(buildQueryOptions(useApiScopes().business, options));
}

/** @param {ApiQueryOptions} options The query's `data` is the items of all loaded pages. */
export function useUserPagedQuery(options) {
  return useInfiniteQuery(
    buildQueryOptions(useApiScopes().user, { ...PAGING_OPTIONS, ...options }),
  );
}

/** @param {ApiQueryOptions} options The query's `data` is the items of all loaded pages. */
export function useBusinessPagedQuery(options) {
  return useInfiniteQuery(
    buildQueryOptions(useApiScopes().business, { ...PAGING_OPTIONS, ...options }),
  );
}

/** @param {ApiQueryOptions} options Loads a query that is not cached, without subscribing to it. */
export function useBusinessPrefetch(options) {
  usePrefetchQuery(buildQueryOptions(useApiScopes().business, options));
}

/** The `select` option that unwraps a list response. */
export function selectItems(list) {
  return list.items;
}

const PAGING_OPTIONS = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap(selectItems),
};

/**
 * @param {import('../api/ApiScopesContext').ApiScope} scope
 * @param {ApiQueryOptions} options
 */
export function buildQueryOptions(scope, { queryKey, request, persistence, ...options }) {
  return {
    queryKey: [...scope.queryKey, ...queryKey],
    queryFn: ({ pageParam }) => request(scope.http, pageParam),
    ...(persistence && { meta: { persistence }, gcTime: Infinity }),
    ...options,
  };
}
