import { updateAccount } from '../api/account';
import { useUserMutation } from './useApiMutation';

/** Returns the mutation that saves `{name?, phone?}`. */
export function useUpdateAccount() {
  return useUserMutation({ request: updateAccount, getResultQueryKey: () => ['account'] });
}
