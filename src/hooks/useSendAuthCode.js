import { useAnonymousMutation } from './useApiMutation';
import { sendAuthCode } from '../api/auth';

/** Returns the mutation that emails a sign-in code to `{email}`. */
export function useSendAuthCode() {
  return useAnonymousMutation({ request: sendAuthCode });
}
