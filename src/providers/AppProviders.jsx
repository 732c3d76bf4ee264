import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../services/ServicesContext';

import { ApiProvider } from './ApiProvider';
import { QueryProvider } from './QueryProvider';
import { StartupGate } from './StartupGate';

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryProvider>
            <StartupGate>
              <ApiProvider>{children}</ApiProvider>
            </StartupGate>
          </QueryProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
