import { sendAuthCode } from '../api/auth';
import { useAnonymousMutation } from './useApiMutation';

/** Returns the mutation that emails a sign-in code to `{email}`. */
export function useSendAuthCode() {
  return useAnonymousMutation({ request: sendAuthCode });
}
