import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createDevApi } from './api/devApi';
import { createFakePush } from './fakes/fakePush';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080;

/** Starts the app on the dev server and the fake push service, and returns its services. */
export function registerDevApp({ apiHostname, deviceServices }) {
  const server = { url: `http://${apiHostname}:${API_PORT}`, WebSocket };
  const devApi = createDevApi(server);
  const services = { ...deviceServices, server, push: createFakePush(devApi) };

  function DevApp() {
    return <App services={services} />;
  }

  registerRootComponent(DevApp);
  return services;
}
