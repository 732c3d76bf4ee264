import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

export function ChargeRequestSkeleton() {
  return (
    <SkeletonList rowCount={3}>
      <View style={styles.amount}>
        <Skeleton width={64} height={64} borderRadius={radius.control} />
        <Skeleton width="60%" />
        <Skeleton width="45%" height={44} />
      </View>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', gap: spacing.s, paddingVertical: spacing.xl },
});
