import { formatCardLabel } from '../cards/cards';

/** "Account credit", the voucher's name, or "Visa ···· 4242". */
export function getPaymentLabel({ method, entitlementName, card }) {
  if (method === 'credit') {
    return 'Account credit';
  }
  if (method === 'card') {
    return card ? formatCardLabel(card) : 'Card';
  }
  return entitlementName ?? 'Voucher';
}

/** The part of a quote or order that `method` pays, if any. */
export function findPayment({ payments }, method) {
  return payments.find((payment) => payment.method === method);
}
