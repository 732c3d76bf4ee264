/** @import { HttpClient, Schemas } from './httpClient' */

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Wallet']>}
 */
export function getWallet(http) {
  return http.get('/wallet');
}

/**
 * @param {HttpClient} http
 * @param {{kind: Schemas['LedgerKind'], cursor?: string}} params
 * @returns {Promise<Schemas['LedgerEntryList']>}
 */
export function listLedgerEntries(http, params) {
  return http.get('/wallet/ledger-entries', { params });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['EntitlementUsageList']>}
 */
export function listEntitlementUsages(http, entitlementId, cursor) {
  return http.get(`/wallet/entitlements/${entitlementId}/usages`, { params: { cursor } });
}

/**
 * @param {HttpClient} http
 * @returns {Promise<Schemas['Entitlement']>}
 */
export function addVoucher(http, code) {
  return http.post('/wallet/vouchers', { code });
}
