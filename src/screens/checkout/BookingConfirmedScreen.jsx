import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';

import { AddToCalendarButton } from '../../components/bookings/AddToCalendarButton';
import { Button } from '../../components/Button';
import { CloseBar } from '../../components/checkout/CloseBar';
import { ConfirmationHeading } from '../../components/checkout/ConfirmationHeading';
import { PaidWithRows } from '../../components/checkout/PaidWithRows';
import { PushPermissionPrompt } from '../../components/notifications/PushPermissionPrompt';
import { PaymentLinkNotice } from '../../components/paymentLinks/PaymentLinkNotice';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SessionSummary } from '../../components/SessionSummary';
import { Skeleton } from '../../components/Skeleton';
import { Ticket } from '../../components/Ticket';
import { TicketSkeleton } from '../../components/TicketSkeleton';
import { WaiverRow } from '../../components/waivers/WaiverRow';
import { useBooking } from '../../hooks/useBooking';
import { useNotificationPrefs } from '../../hooks/useNotificationPrefs';
import { useOrder } from '../../hooks/useOrders';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayTime } from '../../utils/dateTime';
import { joinDetails, pluralize } from '../../utils/text';

/** The server sends no reminder for a booking that is made inside the lead time. */
function describeNextStep(session, prefs, now) {
  const hasReminder =
    prefs?.reminders && isBefore(now, subHours(session.startsAt, prefs.reminderLeadHours));
  return hasReminder
    ? `We’ll remind you ${pluralize(prefs.reminderLeadHours, 'hour')} before.`
    : 'Your check-in code is ready.';
}

function BookingConfirmation({ booking }) {
  const { session, participants, waivers } = booking;
  const { data: order } = useOrder(booking.orderId);
  const { data: prefs } = useNotificationPrefs();
  const now = useServerTime();
  const awaitingCompanions = participants.filter(
    ({ paymentUrl, isCaller }) => paymentUrl && !isCaller,
  );
  const unsignedWaivers = waivers.filter(({ isSigned }) => !isSigned);

  return (
    <>
      <ConfirmationHeading
        overline="Booking confirmed"
        title="You’re in"
        message={describeNextStep(session, prefs, now)}
      />
      <Ticket
        header={
          <SessionSummary
            session={session}
            subtitle={joinDetails(formatDayTime(session.startsAt), session.resourceName)}
          />
        }
      >
        {order ? <PaidWithRows order={order} /> : <Skeleton />}
      </Ticket>
      {awaitingCompanions.map((participant) => (
        <PaymentLinkNotice key={participant.id} participant={participant} session={session} />
      ))}
      <RowGroup>
        {unsignedWaivers.map((waiver) => (
          <WaiverRow key={waiver.id} waiver={waiver} />
        ))}
      </RowGroup>
      <PushPermissionPrompt reason="booking" />
    </>
  );
}

export function BookingConfirmedScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const bookingQuery = useBooking(bookingId);

  return (
    <Screen
      header={<CloseBar />}
      footer={
        bookingQuery.data && (
          <ScreenFooter>
            <AddToCalendarButton booking={bookingQuery.data} />
            <Button
              label="View booking"
              variant="secondary"
              onPress={() => navigation.replace('BookingDetail', { bookingId })}
            />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={bookingQuery} skeleton={<TicketSkeleton />}>
        {(booking) => <BookingConfirmation booking={booking} />}
      </QueryView>
    </Screen>
  );
}
