import { useUserMutation } from './useApiMutation';
import { linkBusiness, unlinkBusiness } from '../api/businesses';

/** Returns the mutation that links the user to the business with the given id. */
export function useLinkBusiness() {
  return useUserMutation({ request: linkBusiness });
}

/** Returns the mutation that hides the business with the given id and keeps its wallet. */
export function useUnlinkBusiness() {
  return useUserMutation({ request: unlinkBusiness });
}
