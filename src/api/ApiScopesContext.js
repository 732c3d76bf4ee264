import { createContext } from 'react';

/**
 * An HTTP client with the prefix of its query keys. They change together, so a response is never
 * cached under another user or business.
 *
 * @typedef {{http: import('./httpClient').HttpClient, queryKey: unknown[]}} ApiScope
 */

/** @type {import('react').Context<{anonymous: ApiScope, user: ApiScope, business: ApiScope}>} */
export const ApiScopesContext = createContext(null);
