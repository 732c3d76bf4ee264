import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { describeResource } from '../../utils/schedule/sessionText';
import { Card } from '../Card';
import { SessionSummary } from '../SessionSummary';
import { TimeSlot } from './TimeSlot';

const MIN_CELL_WIDTH = 74;

/** A resource and its private-hire `sessions`, which differ only in time and price, as a grid. */
export function ResourceCard({ sessions, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (sizes.screenPadding + spacing.s);
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)));

  return (
    <Card style={styles.card}>
      <SessionSummary session={sessions[0]} {...describeResource(sessions[0])} />
      <View style={styles.grid}>
        {sessions.map((session) => (
          <View
            key={session.id}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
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
