import { describeError } from '../errorMessages';
import { formatMoney } from '../money';
import { joinDetails, pluralize } from '../text';

import {
  describeEntitlementType,
  ENTITLEMENT_TYPES,
  formatCoveredCategories,
} from './entitlements';

/** @returns {{title: string, products: object[]}[]} The non-empty groups, `firstType` first. */
export function groupProducts(products, firstType = 'pack') {
  const types = [firstType, ...ENTITLEMENT_TYPES.filter((type) => type !== firstType)];
  return types
    .map((type) => ({
      title: describeEntitlementType(type).pluralLabel,
      products: products.filter((product) => product.type === type),
    }))
    .filter((group) => group.products.length > 0);
}

/** "Classes · Valid for 90 days · Covers companions" */
export function describeProductTerms(product) {
  return joinDetails(
    formatCoveredCategories(product),
    product.validityDays ? `Valid for ${pluralize(product.validityDays, 'day')}` : 'No expiry',
    product.type !== 'voucher' && product.coversCompanions && 'Covers companions',
  );
}

/** What the price buys: "10 visits, £9.00 each". */
export function describeProductBenefit({ type, price, creditsTotal, valueLeft }, currencyDigits) {
  switch (type) {
    case 'pack': {
      const unitPrice = { ...price, amount: Math.round(price.amount / creditsTotal) };
      return `${pluralize(creditsTotal, 'visit')}, ${formatMoney(unitPrice, currencyDigits)} each`;
    }
    case 'voucher':
      return `${formatMoney(valueLeft, currencyDigits)} to give or spend`;
    case 'pass':
      return 'Unlimited visits';
    default:
      return 'Member rates';
  }
}

/** @returns {{title: string, message: string}} Why an order for a product was not created. */
export function describeProductOrderError(error) {
  if (error.code === 'not_found' || error.code === 'invalid_state') {
    return { title: 'That’s no longer on sale', message: 'Nothing was taken.' };
  }
  return describeError(error);
}
