import { useEffect, useRef } from 'react';

import { AddToCalendarButton } from '../../components/bookings/AddToCalendarButton';
import { BookingChangeActions } from '../../components/bookings/BookingChangeActions';
import { BookingDetailFooter } from '../../components/bookings/BookingDetailFooter';
import { BookingDetailRows } from '../../components/bookings/BookingDetailRows';
import { BookingTicket } from '../../components/bookings/BookingTicket';
import { OrderRefunds } from '../../components/bookings/OrderRefunds';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TicketSkeleton } from '../../components/TicketSkeleton';
import { TitleBar } from '../../components/TitleBar';
import { useBooking } from '../../hooks/bookings/useBookings';
import { useServerTime } from '../../hooks/useServerTime';
import {
  canCancelBooking,
  hasReceipt,
  hasUsableCode,
  isBookingUpcoming,
} from '../../utils/bookings/bookingRules';
import { formatInlineDayTime } from '../../utils/dateTime';

/** A booking's ticket and everything that the user can do with it. */
export function BookingDetailScreen({ route }) {
  const { bookingId, wasRescheduled } = route.params;
  const bookingQuery = useBooking(bookingId);
  const now = useServerTime();
  const scrollViewRef = useRef(null);
  const booking = bookingQuery.data;
  const isUpcoming = booking && isBookingUpcoming(booking, now);
  const isCodeUsable = booking && hasUsableCode(booking);

  // Cancelling and moving start below the ticket, which shows their result.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0 });
  }, [booking?.status, booking?.sessionId]);

  return (
    <Screen
      ref={scrollViewRef}
      header={
        <TitleBar
          title="Your booking"
          trailing={isUpcoming && <AddToCalendarButton booking={booking} variant="icon" />}
        />
      }
      footer={booking && <BookingDetailFooter key={bookingId} booking={booking} now={now} />}
      onRefresh={bookingQuery.refetch}
    >
      <QueryView
        query={bookingQuery}
        skeleton={<TicketSkeleton />}
        offlineMessage={isCodeUsable ? 'Your code still works.' : undefined}
      >
        {() => (
          <>
            {wasRescheduled && isCodeUsable && (
              <Notice
                tone="success"
                title="Booking moved"
                message={`It’s now ${formatInlineDayTime(booking.session.startsAt, now)}, with the same code.`}
              />
            )}
            <BookingTicket booking={booking} now={now} />
            {booking.status === 'cancelled' && hasReceipt(booking) && (
              <OrderRefunds orderId={booking.orderId} />
            )}
            <BookingDetailRows booking={booking} now={now} />
            {canCancelBooking(booking, now) && <BookingChangeActions booking={booking} now={now} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
