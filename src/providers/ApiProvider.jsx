import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { ApiScopesContext } from '../api/ApiScopesContext';
import { createHttpClient } from '../api/httpClient';
import { useActiveBusinessId } from '../hooks/useActiveBusiness';
import { useClearUserData } from '../hooks/useClearUserData';
import { recheckConnection, useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useServices } from '../hooks/useServices';
import { useAuthStore } from '../stores/authStore';
import { recordServerTime } from '../stores/clockStore';

const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'service_unavailable'];

/** Provides the API scopes of the signed-in user and the active business. */
export function ApiProvider({ children }) {
  const { token, userId } = useAuthStore((state) => state.credentials) ?? {};
  const businessId = useActiveBusinessId();
  const anonymousHttp = useHttpClient();
  const userHttp = useHttpClient(token);
  const businessHttp = useHttpClient(token, businessId);
  useConnectionMonitor(anonymousHttp);

  const scopes = useMemo(
    () => ({
      anonymous: { http: anonymousHttp, queryKey: [] },
      user: { http: userHttp, queryKey: ['user', userId] },
      business: { http: businessHttp, queryKey: ['user', userId, 'business', businessId] },
    }),
    [anonymousHttp, businessHttp, businessId, userHttp, userId],
  );

  return <ApiScopesContext value={scopes}>{children}</ApiScopesContext>;
}

function useHttpClient(token, businessId) {
  const { server } = useServices();
  const queryClient = useQueryClient();
  const clearUserData = useClearUserData();

  return useMemo(() => {
    function onError({ code }) {
      if (CONNECTION_ERROR_CODES.includes(code)) {
        recheckConnection(queryClient);
      } else if (code === 'unauthenticated' && isCurrentToken(token)) {
        clearUserData();
      }
    }
    return createHttpClient({ server, token, businessId, onServerTime: recordServerTime, onError });
  }, [businessId, clearUserData, queryClient, server, token]);
}

/** A late response to an earlier auth session must not end the current one. */
function isCurrentToken(token) {
  return Boolean(token) && token === useAuthStore.getState().credentials?.token;
}
