import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';

import { SessionSummarySkeleton } from './SessionSummarySkeleton';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';
import { Ticket } from './Ticket';

/** The loading state of a screen that starts with a `Ticket`. */
export function TicketSkeleton() {
  return (
    <SkeletonList rowCount={2}>
      <Ticket header={<SessionSummarySkeleton style={styles.header} />}>
        <View style={styles.body}>
          <Skeleton width={168} height={168} borderRadius={radius.control} />
          <Skeleton width={140} height={24} />
        </View>
      </Ticket>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.m },
  body: { alignItems: 'center', gap: spacing.l, paddingVertical: spacing.m },
});
