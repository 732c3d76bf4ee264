import { useUserCache } from './useApiCache';
import { useUserMutation } from './useApiMutation';
import { useUserPagedQuery } from './useApiQuery';
import { listNotifications, markNotificationsRead } from '../api/notifications';

const INBOX_QUERY = {
  queryKey: ['notifications'],
  request: listNotifications,
  persistence: 'recent',
};

/** Returns the paged query of the inbox, newest first. */
export function useNotifications() {
  return useUserPagedQuery(INBOX_QUERY);
}

export function useHasUnreadNotifications() {
  const { data } = useUserPagedQuery({ ...INBOX_QUERY, select: ({ pages }) => pages[0].hasUnread });
  return data ?? false;
}

export function useMarkNotificationsRead() {
  const userCache = useUserCache();

  return useUserMutation({
    request: markNotificationsRead,
    shouldRefetch: false,
    onSuccess: () => userCache.invalidate(INBOX_QUERY.queryKey),
  });
}
