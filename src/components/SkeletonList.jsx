import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['80%', '60%', '90%'];

/** The loading state of a list of cards. `children` are skeletons to show above the rows. */
export function SkeletonList({ rowCount = 4, children }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={44} height={44} borderRadius={radius.tile} />
          <View style={styles.lines}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="45%" height={10} />
          </View>
          <Skeleton width={52} height={24} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.s },
});
