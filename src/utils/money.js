/** @typedef {{amount: number, currency: string}} Money `amount` is in minor units. */

// Constructing an `Intl.NumberFormat` is slow on Hermes, and lists format an amount per row.
const numberFormats = new Map();

function getNumberFormat(currency, fractionDigits) {
  const key = `${currency}:${fractionDigits}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(
      key,
      new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    );
  }
  return numberFormats.get(key);
}

function formatAmount({ amount, currency }, currencyDigits, fractionDigits) {
  const majorUnits = Math.abs(amount) / 10 ** currencyDigits;
  const sign = amount < 0 ? '−' : '';
  return sign + getNumberFormat(currency, fractionDigits).format(majorUnits);
}

/**
 * "£8.00"
 *
 * @param {Money} money
 * @param {number} currencyDigits The business's value: `Intl` disagrees with ISO 4217 for HUF,
 *   COP and IDR.
 */
export function formatMoney(money, currencyDigits) {
  return formatAmount(money, currencyDigits, currencyDigits);
}

/** "£8" for a whole amount, otherwise "£8.50". */
export function formatCompactMoney(money, currencyDigits) {
  const isWhole = money.amount % 10 ** currencyDigits === 0;
  return formatAmount(money, currencyDigits, isWhole ? 0 : currencyDigits);
}

/** "+£9.00" or "−£20.00" */
export function formatSignedMoney(money, currencyDigits) {
  return (money.amount > 0 ? '+' : '') + formatMoney(money, currencyDigits);
}
