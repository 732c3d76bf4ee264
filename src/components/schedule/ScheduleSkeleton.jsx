import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

const TITLE_WIDTHS = ['85%', '65%', '60%', '95%', '70%', '80%'];

export function ScheduleSkeleton() {
  return (
    <SkeletonList rowCount={0}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width={44} />
            <Skeleton width={34} height={10} />
          </View>
          <View style={[styles.lines, styles.titles]}>
            <Skeleton width={titleWidth} />
            <Skeleton width="55%" height={10} />
          </View>
          <Skeleton width={56} height={24} />
        </Card>
      ))}
    </SkeletonList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, paddingVertical: spacing.l },
  lines: { gap: spacing.s },
  titles: { flex: 1 },
});
