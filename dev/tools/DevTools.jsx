import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '../../src/components/Icon';
import { Touchable } from '../../src/components/Touchable';
import { useAuthStore } from '../../src/stores/authStore';
import { createThemedStyles, spacing } from '../../src/theme';

import { DevPanel } from './DevPanel';
import { DevToolsContext } from './DevToolsContext';
import { TestLoginBar } from './TestLoginBar';

const MAX_PHONE_WIDTH = 450;

// Separate from the app's cache, and never reused: the tools show the server's present state.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', gcTime: 0, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Surrounds the app with the test logins and the dev panel, at a phone's width in any window. */
export function DevTools({ devApi, services, children }) {
  const styles = useStyles();
  const isSignedIn = useAuthStore((state) => state.credentials !== null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <SafeAreaProvider style={styles.window}>
      <GestureHandlerRootView style={styles.phone}>
        {children}
        <QueryClientProvider client={queryClient}>
          <DevToolsContext value={{ devApi, services, closePanel: () => setIsPanelOpen(false) }}>
            {!isSignedIn && <TestLoginBar />}
            <Touchable
              aria-label="Dev tools"
              onPress={() => setIsPanelOpen(true)}
              style={styles.handle}
            >
              <Icon name="wrench" size={13} color="onInfoContainer" />
            </Touchable>
            {isPanelOpen && <DevPanel initialSectionName={isSignedIn ? 'Staff' : 'Emails'} />}
          </DevToolsContext>
        </QueryClientProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { alignItems: 'center', backgroundColor: colors.border },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
  // Narrower than the screens' side padding, so that it covers none of their controls.
  handle: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: 19,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderRightWidth: 0,
    borderColor: colors.onInfoContainer,
    backgroundColor: colors.infoContainer,
  },
}));
