import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SkeletonList } from '../SkeletonList';

export function SavedCardsFallback({ query }) {
  if (query.isPaused) {
    return (
      <RowGroup>
        <ListRow
          icon="cloud-off-outline"
          title="Not available offline"
          subtitle="Cards are never stored on this phone."
        />
      </RowGroup>
    );
  }
  if (query.isError) {
    return <ErrorNotice error={query.error} actionLabel="Retry" onAction={() => query.refetch()} />;
  }
  return <SkeletonList rowCount={1} />;
}
