import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { describeParty } from '../../utils/bookings/participants';
import { formatTimeRange } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { Icon } from '../Icon';
import { SessionSummary } from '../SessionSummary';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Ticket } from '../Ticket';
import { Touchable } from '../Touchable';

import { BookingStatusTag } from './BookingStatusTag';

/** A small ticket that opens `booking`, with its party and what is left to do before the visit. */
export function UpcomingBookingCard({ booking, now }) {
  const navigation = useNavigation();
  const { session, participants, waivers } = booking;
  const hasUnsignedWaiver =
    booking.status === 'confirmed' && waivers.some((waiver) => !waiver.isSigned);
  const subtitle = joinDetails(
    formatTimeRange(session.startsAt, session.endsAt),
    session.resourceName,
  );

  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Ticket
        header={
          <SessionSummary
            session={session}
            subtitle={subtitle}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
          />
        }
      >
        <View style={styles.details}>
          <Text variant="captionStrong" color="textSecondary" style={styles.party}>
            {describeParty(participants, now).title}
          </Text>
          {hasUnsignedWaiver && <Tag tone="info" label="Form to sign" />}
          <BookingStatusTag booking={booking} />
        </View>
      </Ticket>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  party: { flexGrow: 1, flexShrink: 1 },
});
