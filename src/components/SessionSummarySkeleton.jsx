import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';

import { Skeleton } from './Skeleton';

export function SessionSummarySkeleton({ style }) {
  return (
    <View style={[styles.row, style]}>
      <Skeleton width={52} height={52} borderRadius={radius.tile} />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  lines: { flex: 1, gap: spacing.s },
});
