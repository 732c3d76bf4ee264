import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { describeVoucherError } from '../../utils/wallet/vouchers';
import { EmptyView } from '../EmptyView';
import { QueryFallback } from '../QueryFallback';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

function CheckoutSkeleton() {
  return (
    <SkeletonList rowCount={3}>
      <View style={styles.subject}>
        <Skeleton width={52} height={52} borderRadius={radius.tile} />
        <View style={styles.lines}>
          <Skeleton width="55%" />
          <Skeleton width="75%" height={10} />
        </View>
      </View>
    </SkeletonList>
  );
}

/** The loading or error state of a `useCheckout` that has an `unloadedQuery`. */
export function CheckoutFallback({ checkout }) {
  const { unloadedQuery, pricing } = checkout;

  // The voucher was accepted earlier and has since been spent or expired, so Retry cannot succeed.
  if (unloadedQuery.error?.code === 'invalid_voucher') {
    return (
      <EmptyView
        icon="gift-off-outline"
        tone="warning"
        title="Your voucher can’t be used"
        message={describeVoucherError(unloadedQuery.error)}
        actionLabel="Continue without it"
        onAction={pricing.dropRefusedVoucher}
      />
    );
  }
  return <QueryFallback query={unloadedQuery} skeleton={<CheckoutSkeleton />} />;
}

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  lines: { flex: 1, gap: spacing.s },
});
