import { describeBookingStatus } from '../../utils/bookings/bookingMessages';
import { Tag } from '../Tag';

/** A booking's status as the caller experiences it. */
export function BookingStatusTag({ booking }) {
  return <Tag {...describeBookingStatus(booking)} />;
}
