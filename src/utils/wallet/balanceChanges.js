import { formatMoney, formatSignedMoney } from '../money';

/** @typedef {'money'|'point'|'packCredit'} BalanceUnit */

const integerFormat = new Intl.NumberFormat('en');

/** "1,340" */
export function formatPoints(points) {
  return integerFormat.format(points);
}

/**
 * Formats the two numbers of a ledger entry or an entitlement usage.
 *
 * @param {{delta: number, balanceAfter: number}} change
 * @param {BalanceUnit} unit
 * @returns {{delta: string, balanceAfter: string}}
 */
export function formatBalanceChange({ delta, balanceAfter }, unit, { currency, currencyDigits }) {
  if (unit === 'money') {
    return {
      delta: formatSignedMoney({ amount: delta, currency }, currencyDigits),
      balanceAfter: formatMoney({ amount: balanceAfter, currency }, currencyDigits),
    };
  }
  return {
    delta: (delta > 0 ? '+' : '−') + integerFormat.format(Math.abs(delta)),
    balanceAfter: unit === 'point' ? formatPoints(balanceAfter) : `${balanceAfter} left`,
  };
}
