import { addVoucher, getWallet, listEntitlementUsages, listLedgerEntries } from '../../api/wallet';
import { useBusinessMutation } from '../useApiMutation';
import { useBusinessPagedQuery, useBusinessQuery } from '../useApiQuery';

export function useWallet() {
  return useBusinessQuery({
    queryKey: ['wallet', 'balances'],
    request: getWallet,
    persistence: 'always',
  });
}

/** @param {'credit'|'points'} kind */
export function useLedgerEntries(kind) {
  return useBusinessPagedQuery({
    queryKey: ['wallet', 'ledgerEntries', kind],
    request: (http, cursor) => listLedgerEntries(http, { kind, cursor }),
    persistence: 'recent',
  });
}

export function useEntitlementUsages(entitlementId) {
  return useBusinessPagedQuery({
    queryKey: ['wallet', 'entitlementUsages', entitlementId],
    request: (http, cursor) => listEntitlementUsages(http, entitlementId, cursor),
  });
}

/** Takes the voucher's code. */
export function useAddVoucher() {
  return useBusinessMutation({ request: addVoucher });
}
