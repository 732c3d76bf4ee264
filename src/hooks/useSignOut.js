import { useUserMutation } from './useApiMutation';
import { useClearUserData } from './useClearUserData';
import { revokeAuthSession } from '../api/auth';

/** Returns the mutation that signs out. It clears the phone even if the server is unreachable. */
export function useSignOut() {
  const clearUserData = useClearUserData();

  return useUserMutation({
    request: (http) => {
      revokeAuthSession(http).catch(() => {});
      return clearUserData();
    },
    shouldRefetch: false,
  });
}
