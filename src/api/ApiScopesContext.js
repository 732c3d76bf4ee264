import { createContext } from 'react';

/**
 * An HTTP client with the prefix of its query keys. They change together, so a response is never
 * cached under another user or business.
 *
 * @typedef {{http: import('./httpClient').HttpClient, queryKey: unknown[]}} ApiScope
 */

/**
 * @typedef {object} ApiScopes
 * @property {ApiScope} anonymous
 * @property {ApiScope} user
 * @property {ApiScope} business The active business.
 * @property {(businessId: string) => ApiScope} createBusinessScope
 */

/** @type {import('react').Context<ApiScopes>} */
export const ApiScopesContext = createContext(null);
