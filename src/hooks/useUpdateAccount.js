import { useUserMutation } from './useApiMutation';
import { updateAccount } from '../api/account';

/** Returns the mutation that saves `{name?, phone?}`. */
export function useUpdateAccount() {
  return useUserMutation({ request: updateAccount, getResultQueryKey: () => ['account'] });
}
