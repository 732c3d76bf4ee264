import { describeVoucherError } from '../../utils/wallet/vouchers';
import { EmptyView } from '../EmptyView';
import { QueryFallback } from '../QueryFallback';

import { CheckoutSkeleton } from './CheckoutSkeleton';

/** The loading or error state of a `useCheckout` that has an `unloadedQuery`. */
export function CheckoutFallback({ checkout }) {
  const { order, unloadedQuery, pricing } = checkout;

  // A paid order has no quote, and its confirmation is about to open.
  if (order?.status === 'paid') {
    return <CheckoutSkeleton />;
  }
  // The voucher was accepted earlier and has since been spent or expired, so Retry cannot succeed.
  if (unloadedQuery.error?.code === 'invalid_voucher') {
    return (
      <EmptyView
        icon="gift-off-outline"
        tone="warning"
        title="Your voucher can’t be used"
        message={describeVoucherError(unloadedQuery.error)}
        actionLabel="Continue without it"
        onAction={pricing.clearRejectedVoucher}
      />
    );
  }
  return <QueryFallback query={unloadedQuery} skeleton={<CheckoutSkeleton />} />;
}
