import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';
import { Ticket } from '../Ticket';

const LABEL_WIDTHS = ['55%', '40%', '30%', '20%'];

export function ReceiptSkeleton() {
  return (
    <SkeletonList rowCount={0}>
      <Ticket
        header={
          <View style={styles.header}>
            <Skeleton width={44} height={44} borderRadius={radius.tile} />
            <Skeleton width={140} />
            <Skeleton width={110} height={32} />
            <Skeleton width={52} height={24} />
          </View>
        }
      >
        {LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={width} />
            <Skeleton width={56} />
          </View>
        ))}
      </Ticket>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.m, paddingVertical: spacing.xl },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.s },
});
