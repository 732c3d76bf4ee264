import { useState } from 'react';

import { useTheme } from '../theme';

import { useIsOnline } from './useIsOnline';

/**
 * Returns the props of a `RefreshControl` that spins until `onRefresh` settles. A query's own
 * `isRefetching` would also spin it for background refetches.
 */
export function useRefreshControlProps(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return {
    // Offline, a refetch pauses and does not settle until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.link,
    colors: [colors.link],
    progressBackgroundColor: colors.surface,
  };
}
