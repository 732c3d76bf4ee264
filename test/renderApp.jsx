import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { requestNavigation } from '../src/stores/navigationStore';

import { clearAppMemory, createAppEnvironment } from './appEnvironment';
import { openTab } from './interactions';

/**
 * Renders the whole app, with its real navigation and cache, on a fake server and mock services.
 * `tab` opens a tab, and `route` opens a screen above the first one.
 *
 * @param {import('./appEnvironment').EnvironmentOptions &
 *   {tab?: string, route?: {name: string, params?: object}}} [options]
 */
export async function renderApp({ tab, route, ...environmentOptions } = {}) {
  const environment = await createAppEnvironment(environmentOptions);
  const app = <App services={environment.services} />;

  if (route) {
    requestNavigation({ route });
  }
  await renderAsync(app);
  if (tab) {
    await openTab(tab);
  }

  async function restartApp() {
    await screen.unmountAsync();
    await clearAppMemory();
    await renderAsync(app);
  }

  return { ...environment, restartApp };
}
