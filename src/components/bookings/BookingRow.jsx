import { useNavigation } from '@react-navigation/native';

import { useServerTime } from '../../hooks/useServerTime';
import { findUnpaidCaller } from '../../utils/bookings/bookingRules';
import { formatDayTime } from '../../utils/dateTime';
import { SessionSummary } from '../SessionSummary';

import { BookingStatusTag } from './BookingStatusTag';

/** A `RowGroup` row that opens `booking`. It shows any status other than a paid confirmation. */
export function BookingRow({ booking }) {
  const navigation = useNavigation();
  const now = useServerTime();
  const hasTag = booking.status !== 'confirmed' || Boolean(findUnpaidCaller(booking));

  return (
    <SessionSummary
      session={booking.session}
      subtitle={formatDayTime(booking.session.startsAt, now)}
      trailing={hasTag && <BookingStatusTag booking={booking} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
