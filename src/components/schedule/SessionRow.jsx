import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatTime } from '../../utils/dateTime';
import { getSessionState } from '../../utils/schedule/sessionState';
import { Button } from '../Button';
import { Card } from '../Card';

import { SessionRowContent } from './SessionRowContent';

const BUTTON_LABELS_BY_STATE = { open: 'Book', held: 'Resume' };
const VERTICAL_PADDING = 14;

/** Memoised, so that an availability event renders only the row of its session. */
export const SessionRow = memo(function SessionRow({
  session,
  isBooking,
  isBookingDisabled,
  onOpen,
  onBook,
}) {
  const buttonLabel = BUTTON_LABELS_BY_STATE[getSessionState(session)];

  return (
    <View>
      <Card onPress={() => onOpen(session)} style={styles.card}>
        <SessionRowContent session={session} hasButton={Boolean(buttonLabel)} />
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {buttonLabel && (
        <Button
          label={isBooking ? '' : buttonLabel}
          aria-label={`${buttonLabel} ${session.title} at ${formatTime(session.startsAt)}`}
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
  card: { paddingVertical: VERTICAL_PADDING },
  button: {
    position: 'absolute',
    right: spacing.m,
    bottom: VERTICAL_PADDING,
    gap: 0,
    minWidth: 68,
    paddingHorizontal: 10,
  },
});
