import { isToday } from 'date-fns/isToday';

import { useIsOnline } from '../hooks/useIsOnline';
import { formatDayTime, formatTime } from '../utils/dateTime';

import { Notice } from './Notice';

function formatLastUpdated(updatedAt) {
  return `Last updated ${isToday(updatedAt) ? formatTime(updatedAt) : formatDayTime(updatedAt)}`;
}

/**
 * Says that the server cannot be reached and how old the content is. It renders nothing online.
 *
 * @param {object} props
 * @param {number} [props.updatedAt] A query's `dataUpdatedAt`.
 * @param {string} [props.message] What still works, or what does not.
 */
export function OfflineNotice({ updatedAt, message, style }) {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={message ? `You’re offline. ${message}` : 'You’re offline'}
      message={updatedAt ? formatLastUpdated(updatedAt) : undefined}
      style={style}
    />
  );
}
