/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['PaymentConfig']>}
 */
export function getPaymentConfig(http) {
  return http.get('/payment-config');
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['SavedCardList']>}
 */
export function listSavedCards(http) {
  return http.get('/cards');
}

/** @param {HttpClient} http */
export function deleteSavedCard(http, cardId) {
  return http.delete(`/cards/${cardId}`);
}

/**
 * Sends a card straight to the payment gateway, so that the Passfold server never sees it.
 *
 * @param {HttpClient} http A client without the user's token.
 * @returns {Promise<{token: string}>}
 */
export function createCardToken(http, cardTokenUrl, { number, expMonth, expYear, cvc }) {
  return http.post(cardTokenUrl, { number, expMonth, expYear, cvc });
}
