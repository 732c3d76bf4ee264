import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { openLiveConnection } from '../../api/liveConnection';
import { useAuthStore } from '../../stores/authStore';
import { useActiveBusinessId } from '../useActiveBusiness';
import { useUserCache } from '../useApiCache';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

import { recheckConnection } from './useConnectionMonitor';
import { useLiveEventHandler } from './useLiveEventHandler';

/** Keeps a WebSocket open for the active business while the app is online and in the foreground. */
export function useLiveUpdates() {
  const { server } = useServices();
  const queryClient = useQueryClient();
  const userCache = useUserCache();
  const token = useAuthStore((state) => state.credentials?.token);
  const businessId = useActiveBusinessId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const handleEvent = useEffectEvent(useLiveEventHandler());
  const handleDisconnect = useEffectEvent(({ isRejected }) => {
    if (isRejected) {
      // The response signs out a revoked token, or drops an unlinked business.
      userCache.invalidate(['businesses']);
    } else {
      recheckConnection(queryClient);
    }
  });

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    return openLiveConnection({
      server,
      token,
      businessId,
      onEvent: (event) => handleEvent(event),
      onDisconnect: (reason) => handleDisconnect(reason),
    });
  }, [businessId, isForeground, isOnline, server, token]);
}
