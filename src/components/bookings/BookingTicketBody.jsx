import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { isBookingUpcoming } from '../../utils/bookings/bookingRules';
import { describeCancellationReason, formatCheckinCode } from '../../utils/bookings/bookingText';
import { formatDayTime, formatDeadline } from '../../utils/dateTime';
import { joinDetails, pluralize } from '../../utils/text';
import { SuccessCheck } from '../SuccessCheck';
import { Tag } from '../Tag';

import { CheckinCode } from './CheckinCode';
import { TicketMessage } from './TicketMessage';

/** The check-in code of a `booking`, or what has become of it. */
export function BookingTicketBody({ booking, now }) {
  const business = useActiveBusiness();
  const { status, checkinCode } = booking;

  switch (status) {
    case 'pending_payment':
      return (
        <TicketMessage
          icon="timer-outline"
          tone="accent"
          title="Finish checkout to get your code"
          message={`Held for you until ${formatDeadline(booking.holdExpiresAt, now)}.`}
        />
      );
    case 'checked_in':
      return (
        <TicketMessage
          artwork={<SuccessCheck />}
          title="You’re checked in"
          message={joinDetails(
            formatDayTime(booking.checkedInAt, now),
            checkinCode && formatCheckinCode(checkinCode),
          )}
        >
          {booking.isBooker && business.pointsPerCheckin > 0 && isBookingUpcoming(booking, now) && (
            <Tag
              tone="accent"
              icon="star-outline"
              label={`${pluralize(business.pointsPerCheckin, 'point')} earned`}
            />
          )}
        </TicketMessage>
      );
    case 'no_show':
      return (
        <TicketMessage
          icon="clock-remove-outline"
          tone="warning"
          title="You missed this one"
          message="Check-in closed 15 minutes after the start."
        />
      );
    case 'cancelled':
      return (
        <TicketMessage
          icon="calendar-remove-outline"
          tone="error"
          {...describeCancellationReason(booking, business.name)}
        />
      );
    default:
      return checkinCode ? (
        <CheckinCode code={checkinCode} />
      ) : (
        <TicketMessage
          icon="lock-outline"
          tone="info"
          title="Pay to get your code"
          message="Your place is held for you in the meantime."
        />
      );
  }
}
