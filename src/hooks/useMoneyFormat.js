import { formatCompactMoney, formatMoney, formatSignedMoney } from '../utils/money';

import { useActiveBusiness } from './useActiveBusiness';

/** Returns the money formatters bound to `business`, which defaults to the active business. */
export function useMoneyFormat(business) {
  const activeBusiness = useActiveBusiness();
  const { currencyDigits } = business ?? activeBusiness;

  return {
    formatMoney: (money) => formatMoney(money, currencyDigits),
    formatCompactMoney: (money) => formatCompactMoney(money, currencyDigits),
    formatSignedMoney: (money) => formatSignedMoney(money, currencyDigits),
  };
}
