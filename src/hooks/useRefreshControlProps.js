import { useState } from 'react';

import { useTheme } from '../theme';

/**
 * Returns the props of a `RefreshControl` that spins until `onRefresh` settles. A query's own
 * `isRefetching` would also spin it for background refetches.
 */
export function useRefreshControlProps(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.link,
    colors: [colors.link],
    progressBackgroundColor: colors.surface,
  };
}
