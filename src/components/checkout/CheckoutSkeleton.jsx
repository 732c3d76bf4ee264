import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

export function CheckoutSkeleton() {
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

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  lines: { flex: 1, gap: spacing.s },
});
