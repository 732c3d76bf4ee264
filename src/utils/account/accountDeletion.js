import { formatMoney } from '../money';
import { formatRefundDestination, formatRefundValue } from '../orders/refunds';
import { pluralize } from '../text';
import {
  describeEntitlementType,
  formatValidity,
  isEntitlementInactive,
} from '../wallet/entitlements';

/** Returns a line per payment of a booking. A refund to the wallet is lost with the account. */
export function describeDeletionRefunds({ isRefundable, items }, currencyDigits) {
  return items.map((refund) => {
    const value = formatRefundValue(refund, currencyDigits);
    const destination = formatRefundDestination(refund);
    if (!isRefundable) {
      return { isReturned: false, text: `${value} lost: too late for a refund` };
    }
    return refund.method === 'card'
      ? { isReturned: true, text: `${value} refunded to ${destination}` }
      : { isReturned: false, text: `${value} lost with ${destination}` };
  });
}

function formatRemainingValue(entitlement, currencyDigits) {
  switch (entitlement.type) {
    case 'pack':
      return `${pluralize(entitlement.creditsLeft, 'credit')} left`;
    case 'voucher':
      return `${formatMoney(entitlement.valueLeft, currencyDigits)} left`;
    default:
      return formatValidity(entitlement);
  }
}

/** Returns `{id, icon, title, subtitle}` for everything in `wallet` that still has value. */
export function listWalletLosses({ entitlements, creditBalance, pointsBalance }, currencyDigits) {
  const losses = entitlements
    .filter((entitlement) => !isEntitlementInactive(entitlement))
    .map((entitlement) => ({
      id: entitlement.id,
      icon: describeEntitlementType(entitlement.type).icon,
      title: entitlement.name,
      subtitle: formatRemainingValue(entitlement, currencyDigits),
    }));
  if (creditBalance.amount > 0) {
    const title = `${formatMoney(creditBalance, currencyDigits)} account credit`;
    losses.push({ id: 'credit', icon: 'wallet-outline', title });
  }
  if (pointsBalance > 0) {
    losses.push({
      id: 'points',
      icon: 'star-circle-outline',
      title: pluralize(pointsBalance, 'point'),
    });
  }
  return losses;
}
