import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const userStores = [];

/**
 * Creates a store for the signed-in user. It is kept in AsyncStorage, loaded before the first
 * screen and reset at sign-out.
 *
 * @template State
 * @param {string} name Unique among the stores.
 * @param {State} initialState
 */
export function createUserStore(name, initialState) {
  const store = create(
    persist(() => initialState, {
      name: `passfold.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  userStores.push(store);
  return store;
}

export async function loadUserStores() {
  await Promise.all(userStores.map((store) => store.persist.rehydrate()));
}

export function resetUserStores() {
  for (const store of userStores) {
    store.setState(store.getInitialState(), true);
    store.persist.clearStorage();
  }
}
