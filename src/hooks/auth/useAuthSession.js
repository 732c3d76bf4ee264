import { revokeAuthSession, sendAuthCode, verifyAuthCode } from '../../api/auth';
import { listBusinesses } from '../../api/businesses';
import { createHttpClient } from '../../api/httpClient';
import { setActiveBusiness } from '../../stores/activeBusinessStore';
import { setCredentials } from '../../stores/authStore';
import { resetUserStores } from '../../stores/createUserStore';
import { useAnonymousMutation, useUserMutation } from '../useApiMutation';
import { useServices } from '../useServices';

import { useClearUserData } from './useClearUserData';

/** Returns the mutation that emails a sign-in code to `{email}`. */
export function useSendAuthCode() {
  return useAnonymousMutation({ request: sendAuthCode });
}

/** Returns the mutation that exchanges `{email, code}` for an auth session and starts it. */
export function useSignIn() {
  const services = useServices();

  return useAnonymousMutation({
    request: async (http, body) => startAuthSession(services, await verifyAuthCode(http, body)),
  });
}

/**
 * Stores the token and shows the signed-in screens: Home for a user with one business, and
 * otherwise the business picker.
 *
 * @param {import('../../services/ServicesContext').Services} services
 * @param {import('../../api/httpClient').Schemas['AuthSession']} authSession
 */
export async function startAuthSession({ server, tokenStorage }, { token, user }) {
  const credentials = { token, userId: user.id };
  await tokenStorage.save(credentials);
  // The code is already spent, so a failure here must not fail the sign-in. The picker retries.
  const list = await listBusinesses(createHttpClient({ server, token })).catch(() => null);
  // Storage still holds the previous user's stores if their token was lost without a sign-out.
  resetUserStores();
  setActiveBusiness(list?.items.length === 1 ? list.items[0] : null);
  setCredentials(credentials);
}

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
