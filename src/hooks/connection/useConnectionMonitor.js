import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { checkServerHealth } from '../../api/health';
import { useServices } from '../useServices';

const HEALTH_QUERY_KEY = ['serverHealth'];
const RECOVERY_INTERVAL_MS = 3_000;

/**
 * Decides whether the app is online, for `useIsOnline` and for pausing queries. While the server
 * is unreachable it polls the health route, so the app recovers by itself.
 *
 * @param {import('../../api/httpClient').HttpClient} http
 */
export function useConnectionMonitor(http) {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  const { data: isServerReachable = true } = useQuery({
    queryKey: HEALTH_QUERY_KEY,
    queryFn: () => checkServerHealth(http),
    enabled: isConnected,
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: ({ state }) => state.data === false && RECOVERY_INTERVAL_MS,
  });

  useEffect(() => connectivity.onChange(setIsConnected), [connectivity]);

  useEffect(() => {
    onlineManager.setOnline(isConnected && isServerReachable);
  }, [isConnected, isServerReachable]);
}

/** Makes the monitor check the server now, unless a check is already running. */
export function recheckConnection(queryClient) {
  queryClient.refetchQueries({ queryKey: HEALTH_QUERY_KEY }, { cancelRefetch: false });
}
