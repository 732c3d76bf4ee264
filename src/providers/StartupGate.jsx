import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';
import { setCredentials } from '../stores/authStore';
import { loadUserStores } from '../stores/createUserStore';
import { fontAssets } from '../theme';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and stored data are loaded. It needs no network. */
export function StartupGate({ children }) {
  const { tokenStorage } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isRestoringCache = useIsRestoring();
  const isReady = (areFontsLoaded || Boolean(fontError)) && areStoresLoaded && !isRestoringCache;

  useEffect(() => {
    loadStores(tokenStorage).then(() => setAreStoresLoaded(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}

async function loadStores(tokenStorage) {
  // A keystore entry that no longer decrypts leaves the user signed out.
  const credentials = await tokenStorage.load().catch(() => null);
  if (credentials) {
    await loadUserStores();
  }
  setCredentials(credentials);
}
