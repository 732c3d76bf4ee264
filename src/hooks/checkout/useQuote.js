import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { quoteOrder } from '../../api/orders';
import { setPassPreference, usePassPreferenceStore } from '../../stores/passPreferenceStore';
import { useActiveBusinessId } from '../useActiveBusiness';
import { useBusinessMutation } from '../useApiMutation';
import { useBusinessQuery } from '../useApiQuery';

/**
 * Holds the user's voucher, credit and pass `options`, and prices a pending order with them.
 *
 * @param {string} orderId
 * @param {object} settings
 * @param {boolean} settings.isEnabled
 * @param {() => void} settings.onChange Called when the user changes an option.
 */
export function useQuote(orderId, { isEnabled, onChange }) {
  const businessId = useActiveBusinessId();
  const preferPass = usePassPreferenceStore((preferences) => preferences[businessId] ?? false);
  const [voucherCode, setVoucherCode] = useState(undefined);
  const [applyCredit, setApplyCredit] = useState(false);
  const options = { voucherCode, applyCredit, preferPass };

  const query = useBusinessQuery({
    queryKey: ['quotes', orderId, options],
    request: (http) => quoteOrder(http, orderId, options),
    enabled: isEnabled,
    // A background refetch could change the amount just as the user presses Pay. An outdated
    // quote is refused with `price_changed` instead, which Checkout explains.
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });

  const voucherCheckMutation = useBusinessMutation({
    request: (http, code) => quoteOrder(http, orderId, { voucherCode: code }),
    shouldRefetch: false,
  });

  function createChangeHandler(setOption) {
    return (value) => {
      setOption(value);
      onChange();
    };
  }

  return {
    query,
    options,
    /** Rejects with `invalid_voucher` if the code cannot pay for this order. */
    checkVoucherCode: voucherCheckMutation.mutateAsync,
    changeVoucherCode: createChangeHandler(setVoucherCode),
    changeApplyCredit: createChangeHandler(setApplyCredit),
    changePreferPass: createChangeHandler((value) => setPassPreference(businessId, value)),
    clearRejectedVoucher: () => setVoucherCode(undefined),
  };
}
