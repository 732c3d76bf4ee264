import { createContext } from 'react';

/**
 * Everything outside the app: the server and the phone's capabilities.
 *
 * @typedef {object} Services
 * @property {Server} server
 * @property {typeof import('./brightness').brightness} brightness
 * @property {typeof import('./calendar').calendar} calendar
 * @property {typeof import('./connectivity').connectivity} connectivity
 * @property {typeof import('./haptics').haptics} haptics
 * @property {typeof import('./links').links} links
 * @property {typeof import('./push').push} push
 * @property {typeof import('./screenReader').screenReader} screenReader
 * @property {typeof import('./sharing').sharing} sharing
 * @property {typeof import('./tokenStorage').tokenStorage} tokenStorage
 * @property {typeof import('./WebView').WebView} WebView
 */

/**
 * @typedef {object} Server
 * @property {string} url The API's address, without a trailing slash.
 * @property {typeof WebSocket} WebSocket
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces axios's own transport.
 */

/** @type {import('react').Context<Services>} */
export const ServicesContext = createContext(null);
