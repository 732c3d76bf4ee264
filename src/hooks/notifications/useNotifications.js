import {
  getNotificationPrefs,
  listNotifications,
  markNotificationsRead,
  updateNotificationPrefs,
} from '../../api/notifications';
import { useUserCache } from '../useApiCache';
import { useUserMutation } from '../useApiMutation';
import { useUserPagedQuery, useUserQuery } from '../useApiQuery';

const PREFS_QUERY_KEY = ['notificationPrefs'];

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

export function useNotificationPrefs() {
  return useUserQuery({
    queryKey: PREFS_QUERY_KEY,
    request: getNotificationPrefs,
    persistence: 'always',
  });
}

/** Returns the mutation that replaces the preferences. Quick changes are saved in order. */
export function useUpdateNotificationPrefs() {
  return useUserMutation({
    request: updateNotificationPrefs,
    getResultQueryKey: () => PREFS_QUERY_KEY,
    shouldRefetch: false,
    isSerial: true,
  });
}
