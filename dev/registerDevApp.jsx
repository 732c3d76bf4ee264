import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { ColorSchemeProvider } from '../src/theme';

import { createDevApi } from './api/devApi';
import { createFakePush } from './fakes/fakePush';
import { DevTools } from './tools/DevTools';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080;

/** Starts the app on the dev server and the fake push service, and returns its services. */
export function registerDevApp({ apiHostname, deviceServices, hasDevTools }) {
  const server = { url: `http://${apiHostname}:${API_PORT}`, WebSocket };
  const devApi = createDevApi(server);
  const services = { ...deviceServices, server, push: createFakePush(devApi) };

  function DevApp() {
    const app = <App services={services} />;
    return hasDevTools ? (
      <ColorSchemeProvider>
        <DevTools devApi={devApi} services={services}>
          {app}
        </DevTools>
      </ColorSchemeProvider>
    ) : (
      app
    );
  }

  registerRootComponent(DevApp);
  return services;
}
