import { formatDay, formatTimeRange } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { SessionSummary } from '../SessionSummary';
import { Ticket } from '../Ticket';

import { BookingStatusTag } from './BookingStatusTag';
import { BookingTicketBody } from './BookingTicketBody';

/** A booking's session and status, above its check-in code. */
export function BookingTicket({ booking, now }) {
  const { startsAt, endsAt, resourceName, instructorName } = booking.session;
  const time = `${formatDay(startsAt, now)}, ${formatTimeRange(startsAt, endsAt)}`;

  return (
    <Ticket
      header={
        <SessionSummary
          session={booking.session}
          subtitle={`${time}\n${joinDetails(resourceName, instructorName)}`}
          trailing={<BookingStatusTag booking={booking} />}
        />
      }
    >
      <BookingTicketBody booking={booking} now={now} />
    </Ticket>
  );
}
