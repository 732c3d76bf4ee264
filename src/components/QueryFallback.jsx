import { ErrorView } from './ErrorView';
import { SkeletonList } from './SkeletonList';

/** What shows while a query has no data: its error with Retry, or `skeleton` while it loads. */
export function QueryFallback({ query, skeleton }) {
  if (query.isError || query.isPaused) {
    return <ErrorView error={query.error ?? { code: 'network_error' }} onRetry={query.refetch} />;
  }

  return skeleton ?? <SkeletonList />;
}
