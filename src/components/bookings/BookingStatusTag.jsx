import { describeBookingStatus } from '../../utils/bookings/bookingText';
import { Tag } from '../Tag';

/** A booking's status as the caller experiences it. */
export function BookingStatusTag({ booking }) {
  return <Tag {...describeBookingStatus(booking)} />;
}
