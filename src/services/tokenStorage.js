import * as SecureStore from 'expo-secure-store';

/** @import { Credentials } from '../stores/authStore' */

const STORAGE_KEY = 'passfold.credentials';

/** Keeps the auth token, and the id of its user, in the keychain or keystore. */
export const tokenStorage = {
  /** @returns {Promise<Credentials | null>} */
  async load() {
    return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY));
  },

  /** @param {Credentials} credentials */
  save(credentials) {
    return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  clear() {
    return SecureStore.deleteItemAsync(STORAGE_KEY);
  },
};
