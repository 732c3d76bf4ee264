import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dateTime';
import { formatTimeSpan } from '../../utils/duration';
import { getAvailabilityTag } from '../../utils/schedule/sessionState';
import { joinDetails } from '../../utils/text';
import { Tag } from '../Tag';
import { Text } from '../Text';

import { SessionPrice } from './SessionPrice';

// These widths hold text, so each is multiplied by the font scale.
const MIN_COLUMN_LAYOUT_WIDTH = 340;
const TIME_COLUMN_WIDTH = 54;
const MIN_TITLE_WIDTH = 128;
const BUTTON_CLEARANCE = 80;

/**
 * The text of a `SessionRow`. The time has its own column, or sits above the title on a narrow
 * screen or with large text. With `hasButton` the bottom right corner stays empty.
 */
export function SessionRowContent({ session, hasButton }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const times = (
    <>
      <Text variant="headline">{formatTime(session.startsAt)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatTimeSpan(session.startsAt, session.endsAt)}
      </Text>
    </>
  );
  const details = (
    <View style={[styles.details, hasButton && { paddingRight: BUTTON_CLEARANCE * fontScale }]}>
      <Text variant="caption" color="textSecondary">
        {joinDetails(session.resourceName, session.instructorName)}
      </Text>
      <Tag {...getAvailabilityTag(session)} />
    </View>
  );

  if (width < MIN_COLUMN_LAYOUT_WIDTH * fontScale) {
    return (
      <View>
        <View style={styles.priceLine}>
          <View style={styles.inlineTimes}>{times}</View>
          <SessionPrice session={session} />
        </View>
        <Text variant="headline">{session.title}</Text>
        {details}
      </View>
    );
  }

  return (
    <View style={styles.columns}>
      <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{times}</View>
      <View style={styles.mainColumn}>
        <View style={styles.priceLine}>
          <Text
            variant="headline"
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {session.title}
          </Text>
          <SessionPrice session={session} />
        </View>
        {details}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xs },
  mainColumn: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xs,
  },
  inlineTimes: { flexGrow: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  details: { alignItems: 'flex-start', gap: spacing.xs },
});
