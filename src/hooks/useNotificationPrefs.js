import { useUserMutation } from './useApiMutation';
import { useUserQuery } from './useApiQuery';
import { getNotificationPrefs, updateNotificationPrefs } from '../api/notifications';

const QUERY_KEY = ['notificationPrefs'];

export function useNotificationPrefs() {
  return useUserQuery({
    queryKey: QUERY_KEY,
    request: getNotificationPrefs,
    persistence: 'always',
  });
}

/** Returns the mutation that replaces the preferences. Quick changes are saved in order. */
export function useUpdateNotificationPrefs() {
  return useUserMutation({
    request: updateNotificationPrefs,
    getResultQueryKey: () => QUERY_KEY,
    shouldRefetch: false,
    isSerial: true,
  });
}
