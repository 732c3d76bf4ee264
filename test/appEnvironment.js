import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { setActiveBusiness } from '../src/stores/activeBusinessStore';
import { setCredentials } from '../src/stores/authStore';
import { clearBanners } from '../src/stores/bannerStore';
import { recordServerTime } from '../src/stores/clockStore';
import { resetUserStores } from '../src/stores/createUserStore';
import { clearNavigationRequest } from '../src/stores/navigationStore';

import { createDefaultRoutes } from './defaultRoutes';
import { createBusiness, createUser, NOW } from './factories';
import { createFakeServer } from './fakeServer';
import { clearQueryTimers } from './jest/queryTimers';
import { createMockServices } from './mockServices';

/**
 * @typedef {object} EnvironmentOptions
 * @property {object} [routes] Added to the default routes. See `createFakeServer`.
 * @property {object | null} [user] Null starts signed out.
 * @property {object | null} [business] The active business. Null starts on the picker.
 * @property {string} [now] The server's time at launch.
 * @property {boolean} [isConnected]
 * @property {object} [services] By service name, functions that replace the mock's.
 */

/**
 * Prepares a phone and a server for one launch of the app.
 *
 * @param {EnvironmentOptions} options
 */
export async function createAppEnvironment({
  routes,
  user = createUser(),
  business = user && createBusiness(),
  now = NOW,
  isConnected = true,
  services: serviceOverrides = {},
}) {
  const server = createFakeServer({
    ...createDefaultRoutes({ user: user ?? createUser(), business }),
    ...routes,
  });
  server.setTime(now);
  server.setIsReachable(isConnected);

  const credentials = user && { token: 'auth-token', userId: user.id };
  const mocks = createMockServices({ credentials, isConnected });
  for (const [name, overrides] of Object.entries(serviceOverrides)) {
    Object.assign(mocks.services[name], overrides);
  }

  resetAppState();
  await AsyncStorage.clear();
  setActiveBusiness(business);
  recordServerTime(new Date(now).getTime());

  const phone = {
    ...mocks.phone,
    setIsConnected(value) {
      server.setIsReachable(value);
      return mocks.phone.setIsConnected(value);
    },
    setIsForeground: (value) => act(async () => focusManager.setFocused(value)),
    getStoredText: async () => (await readStoredEntries()).flat().join('\n'),
  };
  return { server, services: { ...mocks.services, server }, phone };
}

/** Discards what the app holds in memory and keeps what it has stored, as a process exit does. */
export async function clearAppMemory() {
  const storedEntries = await readStoredEntries();
  resetAppState();
  await AsyncStorage.multiSet(storedEntries);
}

async function readStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

function resetAppState() {
  clearQueryTimers();
  setCredentials(null);
  resetUserStores();
  clearBanners();
  clearNavigationRequest();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}
