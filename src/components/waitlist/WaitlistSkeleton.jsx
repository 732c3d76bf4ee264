import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

export function WaitlistSkeleton() {
  return (
    <SkeletonList rowCount={1}>
      <View style={styles.status}>
        <Skeleton width={120} height={10} />
        <Skeleton width={240} height={26} />
        <Skeleton width={220} height={220} borderRadius={radius.chip} />
      </View>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.m, paddingVertical: spacing.s },
});
