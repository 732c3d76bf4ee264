import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { SkeletonList } from './SkeletonList';

/** What shows while a query has no data: why it waits, its error with Retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }) {
  // A paused query ignores `refetch` and resumes by itself.
  if (query.isPaused) {
    return (
      <EmptyView
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        message="This isn’t saved on your phone. It will load as soon as you’re back online."
      />
    );
  }
  if (query.isError) {
    return <ErrorView error={query.error} onRetry={query.refetch} />;
  }

  return skeleton ?? <SkeletonList />;
}
