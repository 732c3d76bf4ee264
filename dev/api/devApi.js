import { createHttpClient } from '../../src/api/httpClient';

/** Returns the dev server's own routes, for the dev tools and the end-to-end tests. */
export function createDevApi(server) {
  const http = createHttpClient({ server });
  const listItems = async (path, params) => (await http.get(path, { params })).items;

  return {
    /** @param {string} token A user's token or a staff API key. */
    createClient: (token, businessId) => createHttpClient({ server, token, businessId }),

    getDemo: () => http.get('/dev/demo'),
    signIn: (email) => http.post('/dev/sign-in', { email }),
    createBusiness: (business) => http.post('/dev/businesses', business),
    listEmails: (to) => listItems('/dev/emails', { to }),
    listPushMessages: (pushToken) => listItems('/dev/push-messages', { pushToken }),
    sendPushMessage: (message) => http.post('/dev/push-messages', message),
    getClock: () => http.get('/dev/clock'),
    // The response waits for every job that becomes due.
    advanceClock: (seconds) => http.post('/dev/clock/advance', { seconds }, { timeout: 120_000 }),
    createCardToken: (card) => http.post('/dev/gateway/tokens', card),
    listGatewayIntents: (orderId) => listItems('/dev/gateway/intents', { orderId }),
  };
}
