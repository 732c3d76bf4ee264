import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/dateTime';
import { formatDuration } from '../../utils/duration';
import { getAvailabilityTag, getSessionState } from '../../utils/schedule/sessionState';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { SessionPrice } from './SessionPrice';

const BUTTON_LABELS_BY_STATE = { open: 'Book', held: 'Resume' };
const TIME_COLUMN_WIDTH = 54;
const BUTTON_CLEARANCE = 72;
// Below this width, in units of unscaled text, the time moves above the title.
const MIN_COLUMN_LAYOUT_WIDTH = 300;

/** Memoised, so that an availability event renders only the row of its session. */
export const SessionRow = memo(function SessionRow({
  session,
  isBooking,
  isBookingDisabled,
  onOpen,
  onBook,
}) {
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_COLUMN_LAYOUT_WIDTH;
  const buttonLabel = BUTTON_LABELS_BY_STATE[getSessionState(session)];
  const time = formatTime(session.startsAt);

  return (
    <View>
      <Card onPress={() => onOpen(session)} style={[styles.card, hasTimeColumn && styles.columns]}>
        <View style={hasTimeColumn && { width: TIME_COLUMN_WIDTH * fontScale }}>
          <Text variant="headline">{time}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDuration(session.startsAt, session.endsAt)}
          </Text>
        </View>
        <View style={hasTimeColumn && styles.mainColumn}>
          <View style={styles.titleRow}>
            <Text variant="headline" style={styles.title}>
              {session.title}
            </Text>
            <SessionPrice session={session} />
          </View>
          <View
            style={[styles.details, buttonLabel && { paddingRight: BUTTON_CLEARANCE * fontScale }]}
          >
            <Text variant="caption" color="textSecondary">
              {joinDetails(session.resourceName, session.instructorName)}
            </Text>
            <Tag {...getAvailabilityTag(session)} />
          </View>
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {buttonLabel && (
        <Button
          label={isBooking ? '' : buttonLabel}
          aria-label={`${buttonLabel} ${session.title} at ${time}`}
          variant="tonal"
          size="small"
          isLoading={isBooking}
          isDisabled={isBookingDisabled}
          onPress={() => onBook({ session })}
          style={styles.button}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  columns: { flexDirection: 'row' },
  mainColumn: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  title: { flex: 1 },
  details: { alignItems: 'flex-start', gap: spacing.xs, minHeight: sizes.minTouchTarget },
  button: { position: 'absolute', right: spacing.m, bottom: 14, gap: 0, minWidth: 68 },
});
