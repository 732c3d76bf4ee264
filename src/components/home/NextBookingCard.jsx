import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';
import { formatDayTime } from '../../utils/dateTime';
import { formatTimeUntil } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The user's next booking, one tap from its check-in code. */
export function NextBookingCard({ booking }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const { session, checkinCode } = booking;
  const statusLabel = booking.status === 'checked_in' ? 'Checked in' : 'Up next';

  return (
    <HeroCard category={session.category}>
      <Text variant="overline" color="onBrandAccent">
        {joinDetails(statusLabel, formatTimeUntil(session.startsAt, now))}
      </Text>
      <Text
        role="heading"
        variant="title"
        color="onBrand"
        style={session.title.length <= MAX_LARGE_TITLE_LENGTH && styles.largeTitle}
      >
        {session.title}
      </Text>
      <Text variant="label" color="onBrand">
        {formatDayTime(session.startsAt, now)}
      </Text>
      <Text variant="caption" color="onBrand">
        {joinDetails(session.resourceName, session.instructorName)}
      </Text>
      <Button
        variant="inverse"
        size="small"
        icon={checkinCode ? 'qrcode' : 'ticket-confirmation-outline'}
        label={checkinCode ? 'Show code' : 'View booking'}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.action}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  largeTitle: { fontSize: 26, lineHeight: 32 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
