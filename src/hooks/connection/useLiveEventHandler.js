import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { applyAvailabilityEvent } from '../../api/availabilityCache';
import { listNotifications } from '../../api/notifications';
import { useAuthStore } from '../../stores/authStore';
import { showBanner } from '../../stores/bannerStore';
import { useBusinessCache, useUserCache } from '../useApiCache';
import { useApiScopes } from '../useApiScopes';

const BATCH_DELAY_MS = 100;

/** Returns a function that brings the cache and the banners up to date with one `LiveEvent`. */
export function useLiveEventHandler() {
  const queryClient = useQueryClient();
  const scopes = useApiScopes();
  const scheduleRefetch = useBatchedRefetch();
  const businessCache = useBusinessCache();

  return function handleLiveEvent(event) {
    switch (event.type) {
      // These two reach every customer of the business, so they cause as few requests as possible.
      case 'availability':
        applyAvailabilityEvent(queryClient, [...scopes.business.queryKey, 'sessions'], event);
        break;
      case 'schedule':
        businessCache.invalidate(['sessions']);
        break;
      case 'notification':
        showNotificationBanner(scopes.user.http, event.notificationId);
        scheduleRefetch();
        break;
      // A change to the user's own records, or `ready`, which follows a time without events.
      default:
        scheduleRefetch();
    }
  };
}

/** One action raises several events, such as `booking`, `wallet` and `notification`. */
function useBatchedRefetch() {
  const userCache = useUserCache();
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return function scheduleRefetch() {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => userCache.invalidate(), BATCH_DELAY_MS);
  };
}

/** Events carry no personal data, so the text comes from the inbox. */
async function showNotificationBanner(http, notificationId) {
  // After a failure, the notification still shows as unread in the inbox.
  const list = await listNotifications(http).catch(() => null);
  const notification = list?.items.find(({ id }) => id === notificationId);
  if (notification && useAuthStore.getState().credentials) {
    showBanner(notification);
  }
}
