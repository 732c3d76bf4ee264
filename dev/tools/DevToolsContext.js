import { createContext, use } from 'react';

export const DevToolsContext = createContext(null);

/** Returns `{devApi, services, closePanel}`. */
export function useDevTools() {
  return use(DevToolsContext);
}
