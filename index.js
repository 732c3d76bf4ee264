import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { getApiUrl } from './src/config/apiUrl';
import { phoneServices } from './src/services/phoneServices';
import { push } from './src/services/push';

const services = { ...phoneServices, push, server: { url: getApiUrl(), WebSocket } };

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
