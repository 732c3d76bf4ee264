import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { ApiProvider } from './providers/ApiProvider';
import { QueryProvider } from './providers/QueryProvider';
import { StartupGate } from './providers/StartupGate';
import { ServicesContext } from './services/ServicesContext';

/**
 * @param {object} props
 * @param {import('./services/ServicesContext').Services} props.services Built by the entry point.
 */
export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ServicesContext value={services}>
          <QueryProvider>
            <StartupGate>
              <ApiProvider>
                <ErrorBoundary>
                  <Navigation />
                </ErrorBoundary>
              </ApiProvider>
            </StartupGate>
          </QueryProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
