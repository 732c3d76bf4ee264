import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';
import { Ticket } from './Ticket';

/** The loading state of a screen that starts with a `Ticket`. */
export function TicketSkeleton() {
  const header = (
    <View style={styles.header}>
      <Skeleton width={52} height={52} borderRadius={radius.tile} />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={10} />
      </View>
    </View>
  );

  return (
    <SkeletonList rowCount={2}>
      <Ticket header={header}>
        <View style={styles.body}>
          <Skeleton width={168} height={168} borderRadius={radius.control} />
          <Skeleton width={140} height={24} />
        </View>
      </Ticket>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingVertical: spacing.m,
  },
  lines: { flex: 1, gap: spacing.s },
  body: { alignItems: 'center', gap: spacing.l, paddingVertical: spacing.m },
});
