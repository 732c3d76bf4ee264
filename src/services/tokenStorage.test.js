import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const CREDENTIALS = { token: 'auth-token', userId: 'user-1' };

it('loads the saved credentials', async () => {
  await tokenStorage.save(CREDENTIALS);

  expect(await tokenStorage.load()).toEqual(CREDENTIALS);
});

it('loads null after clear', async () => {
  await tokenStorage.save(CREDENTIALS);
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

it('keeps the token out of backups to another phone', async () => {
  await tokenStorage.save(CREDENTIALS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: 'this-device-only',
  });
});
