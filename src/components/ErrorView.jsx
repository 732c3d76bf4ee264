import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeError } from '../utils/errorMessages';

import { EmptyView } from './EmptyView';

/** Replaces content that failed to load: what happened, in the user's words, and Retry. */
export function ErrorView({ error, onRetry }) {
  const { title, message } = describeError(error);
  const isConnectionError = error.code === 'network_error' || error.code === 'timeout';
  useAnnouncement(title);

  return (
    <EmptyView
      icon={isConnectionError ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isConnectionError ? 'warning' : 'error'}
      title={title}
      message={message}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
