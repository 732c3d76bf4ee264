import { StatusBar } from 'expo-status-bar';

import { ErrorBoundary } from './components/ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { AppProviders } from './providers/AppProviders';
import { ColorSchemeProvider } from './theme';

/**
 * @param {object} props
 * @param {import('./services/ServicesContext').Services} props.services Built by the entry point.
 */
export function App({ services }) {
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <ColorSchemeProvider>
        <ErrorBoundary>
          <Navigation />
        </ErrorBoundary>
      </ColorSchemeProvider>
    </AppProviders>
  );
}
