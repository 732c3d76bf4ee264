import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { sizes, spacing } from '../../theme';
import { describeResource } from '../../utils/schedule/sessionText';
import { Card } from '../Card';
import { SessionSummary } from '../SessionSummary';

import { TimeSlot } from './TimeSlot';

const MIN_CELL_WIDTH = 74;

/** A resource and its private-hire `sessions`, which differ only in time and price, as a grid. */
export function ResourceCard({ sessions, onOpen }) {
  const fontScale = useFontScale();
  const [gridWidth, handleLayout] = useMeasuredWidth(2 * (sizes.screenPadding + spacing.s));
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)));
  // Just under an equal share, so that rounding never wraps the last column.
  const cellWidth = `${99.9 / columnCount}%`;

  return (
    <Card style={styles.card}>
      <SessionSummary session={sessions[0]} {...describeResource(sessions[0])} />
      <View onLayout={handleLayout} style={styles.grid}>
        {sessions.map((session) => (
          <View key={session.id} style={[styles.cell, { width: cellWidth }]}>
            <TimeSlot session={session} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
});
