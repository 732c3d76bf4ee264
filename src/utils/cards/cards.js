import { toNonBreaking } from '../text';

// The gateway and card-validator spell some brands differently, so those have two keys.
const BRAND_NAMES = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'Amex',
  'american-express': 'Amex',
  diners: 'Diners Club',
  'diners-club': 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  maestro: 'Maestro',
  unionpay: 'UnionPay',
};

export function getCardBrandName(brand) {
  return BRAND_NAMES[brand] ?? 'Card';
}

/** "Visa ···· 4242" */
export function formatCardLabel({ brand, last4 }) {
  return toNonBreaking(`${getCardBrandName(brand)} ···· ${last4}`);
}

/** "Expires 08/29" or "Expired 08/25" */
export function formatCardExpiry({ expMonth, expYear, isExpired }) {
  const date = `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
  return `${isExpired ? 'Expired' : 'Expires'} ${date}`;
}

/** The fields that name a saved card, or a new card's token, in a pay or approve request. */
export function toCardFields({ id, token, saveCard }) {
  return token ? { cardToken: token, saveCard } : { savedCardId: id };
}
