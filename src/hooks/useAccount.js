import { useUserQuery } from './useApiQuery';
import { getAccount } from '../api/account';

/** Returns the query of the signed-in user. */
export function useAccount() {
  return useUserQuery({ queryKey: ['account'], request: getAccount, persistence: 'always' });
}
