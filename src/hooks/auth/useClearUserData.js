import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { deletePersistedQueries } from '../../api/queryPersistence';
import { setCredentials } from '../../stores/authStore';
import { clearBanners } from '../../stores/bannerStore';
import { resetUserStores } from '../../stores/createUserStore';
import { useServices } from '../useServices';

/** Returns a function that shows Sign in and removes everything of the user from the phone. */
export function useClearUserData() {
  const queryClient = useQueryClient();
  const { push, sharing, tokenStorage } = useServices();

  return useCallback(async () => {
    setCredentials(null);
    resetUserStores();
    clearBanners();
    // This needs the network on Android, and must not delay an offline sign-out.
    push.unregister().catch(() => {});
    // The signed-in screens unmount meanwhile, so none of them recreates a removed query.
    await tokenStorage.clear();
    queryClient.removeQueries({ queryKey: ['user'] });
    await deletePersistedQueries();
    sharing.deleteFiles();
  }, [push, queryClient, sharing, tokenStorage]);
}
