import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unlike `useIsForeground`, returns false as soon as iOS starts to take the user out of the app. */
export function useIsAppActive() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState !== 'inactive' && appState !== 'background';
}
