import {
  deleteAccount,
  getAccount,
  getAccountDeletionPreview,
  updateAccount,
} from '../../api/account';
import { useClearUserData } from '../auth/useClearUserData';
import { useUserMutation } from '../useApiMutation';
import { useUserQuery } from '../useApiQuery';

/** Returns the query of the signed-in user. */
export function useAccount() {
  return useUserQuery({ queryKey: ['account'], request: getAccount, persistence: 'always' });
}

/** Returns the mutation that saves `{name?, phone?}`. */
export function useUpdateAccount() {
  return useUserMutation({ request: updateAccount, getResultQueryKey: () => ['account'] });
}

/** Returns the query of what deletion refunds and forfeits. It is not cached, as cutoffs pass. */
export function useAccountDeletionPreview() {
  return useUserQuery({
    queryKey: ['accountDeletionPreview'],
    request: getAccountDeletionPreview,
    gcTime: 0,
  });
}

/** Returns the mutation that deletes the account and then clears the phone. */
export function useDeleteAccount() {
  const clearUserData = useClearUserData();

  return useUserMutation({
    request: deleteAccount,
    onSuccess: clearUserData,
    shouldRefetch: false,
  });
}
