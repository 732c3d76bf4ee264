import { formatCardLabel } from '../cards/cards';
import { formatMoney } from '../money';
import { pluralize } from '../text';

/** "1 credit" or "£10.00" */
export function formatRefundValue(refund, currencyDigits) {
  return refund.method === 'pack'
    ? pluralize(refund.creditCount, 'credit')
    : formatMoney(refund.amount, currencyDigits);
}

/** Where `refund` goes, for the end of a sentence: "your 10-class pack" or "Visa ···· 4242". */
export function formatRefundDestination({ method, entitlementName, card }) {
  if (method === 'card') {
    return card ? formatCardLabel(card) : 'your card';
  }
  return method === 'credit' ? 'your account credit' : `your ${entitlementName}`;
}
