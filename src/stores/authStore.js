import { create } from 'zustand';

/** @typedef {{token: string, userId: string}} Credentials */

/** `credentials` is null while signed out. The `tokenStorage` service keeps it across launches. */
export const useAuthStore = create(() => ({ credentials: null }));

/** @param {Credentials | null} credentials */
export function setCredentials(credentials) {
  useAuthStore.setState({ credentials });
}
