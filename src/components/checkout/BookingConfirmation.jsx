import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';

import { useNotificationPrefs } from '../../hooks/notifications/useNotifications';
import { useOrder } from '../../hooks/orders/useOrders';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayTime } from '../../utils/dateTime';
import { joinDetails, pluralize } from '../../utils/text';
import { PushPermissionPrompt } from '../notifications/PushPermissionPrompt';
import { PaymentLinkNotice } from '../paymentLinks/PaymentLinkNotice';
import { RowGroup } from '../RowGroup';
import { SessionSummary } from '../SessionSummary';
import { Skeleton } from '../Skeleton';
import { Ticket } from '../Ticket';
import { WaiverRow } from '../waivers/WaiverRow';

import { ConfirmationHeading } from './ConfirmationHeading';
import { PaidWithRows } from './PaidWithRows';

/** The server sends no reminder for a booking that is made inside the lead time. */
function describeNextStep(session, prefs, now) {
  const hasReminder =
    prefs?.reminders && isBefore(now, subHours(session.startsAt, prefs.reminderLeadHours));
  return hasReminder
    ? `We’ll remind you ${pluralize(prefs.reminderLeadHours, 'hour')} before.`
    : 'Your check-in code is ready.';
}

export function BookingConfirmation({ booking }) {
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
