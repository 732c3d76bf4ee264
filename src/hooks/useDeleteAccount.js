import { useUserMutation } from './useApiMutation';
import { useClearUserData } from './useClearUserData';
import { deleteAccount } from '../api/account';

/** Returns the mutation that deletes the account and then clears the phone. */
export function useDeleteAccount() {
  const clearUserData = useClearUserData();

  return useUserMutation({
    request: deleteAccount,
    onSuccess: clearUserData,
    shouldRefetch: false,
  });
}
