import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { ApiScopesContext } from '../api/ApiScopesContext';
import { createHttpClient } from '../api/httpClient';
import { useClearUserData } from '../hooks/auth/useClearUserData';
import { recheckConnection, useConnectionMonitor } from '../hooks/connection/useConnectionMonitor';
import { useActiveBusinessId } from '../hooks/useActiveBusiness';
import { useServices } from '../hooks/useServices';
import { recordTokenRejection, useAuthStore } from '../stores/authStore';
import { recordServerTime } from '../stores/clockStore';

const CONNECTION_ERROR_CODES = ['network_error', 'timeout', 'service_unavailable'];

/** Provides the API scopes of the signed-in user and the active business. */
export function ApiProvider({ children }) {
  const { token, userId } = useAuthStore((state) => state.credentials) ?? {};
  const activeBusinessId = useActiveBusinessId();
  const createClient = useHttpClientFactory();

  const userScopes = useMemo(
    () => ({
      anonymous: { http: createClient(), queryKey: [] },
      user: { http: createClient(token), queryKey: ['user', userId] },
      createBusinessScope: (businessId) => ({
        http: createClient(token, businessId),
        queryKey: ['user', userId, 'business', businessId],
      }),
    }),
    [createClient, token, userId],
  );
  const scopes = useMemo(
    () => ({ ...userScopes, business: userScopes.createBusinessScope(activeBusinessId) }),
    [activeBusinessId, userScopes],
  );
  useConnectionMonitor(scopes.anonymous.http);

  return <ApiScopesContext value={scopes}>{children}</ApiScopesContext>;
}

function useHttpClientFactory() {
  const { server } = useServices();
  const queryClient = useQueryClient();
  const clearUserData = useClearUserData();

  return useCallback(
    (token, businessId) => {
      function onError({ code }) {
        if (CONNECTION_ERROR_CODES.includes(code)) {
          recheckConnection(queryClient);
        } else if (code === 'unauthenticated' && isCurrentToken(token)) {
          clearUserData();
          recordTokenRejection();
        }
      }
      return createHttpClient({
        server,
        token,
        businessId,
        onServerTime: recordServerTime,
        onError,
      });
    },
    [clearUserData, queryClient, server],
  );
}

/** A late response to an earlier auth session must not end the current one. */
function isCurrentToken(token) {
  return Boolean(token) && token === useAuthStore.getState().credentials?.token;
}
