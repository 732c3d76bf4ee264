import { create } from 'zustand';

/** @typedef {{token: string, userId: string}} Credentials */

/**
 * `credentials` is null while signed out, and the `tokenStorage` service keeps it across launches.
 * `wasTokenRejected` is true when the server, and not the user, ended the last auth session.
 */
export const useAuthStore = create(() => ({ credentials: null, wasTokenRejected: false }));

/** @param {Credentials | null} credentials */
export function setCredentials(credentials) {
  useAuthStore.setState({ credentials, wasTokenRejected: false });
}

export function recordTokenRejection() {
  useAuthStore.setState({ wasTokenRejected: true });
}
