import { useIsOnline } from '../hooks/useIsOnline';

import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';

/** Warns that a query's cached data may be out of date, when offline or after a failed refetch. */
export function StaleDataNotice({ query, offlineMessage, style }) {
  const isOnline = useIsOnline();
  if (query.data === undefined) {
    return null;
  }
  if (isOnline && query.isError) {
    return (
      <Notice
        tone="warning"
        title="We couldn’t refresh this, so it may be out of date."
        actionLabel="Retry"
        onAction={() => query.refetch()}
        style={style}
      />
    );
  }

  return <OfflineNotice updatedAt={query.dataUpdatedAt} message={offlineMessage} style={style} />;
}
