import { use } from 'react';

import { ServicesContext } from '../services/ServicesContext';

/** Returns the services that the entry point passed to `App`. */
export function useServices() {
  return use(ServicesContext);
}
