import { formatDay } from '../dateTime';
import { getFirstName, toNonBreaking } from '../text';

/** The API allows a booker without a name. */
export function getBookerLabel({ bookerName }) {
  return getFirstName(bookerName) || 'A friend';
}

/** Says what became of a `link` that is no longer awaiting, and names the `route` to offer next. */
export function describeClosedLink({ status, session, bookingId }) {
  const subject = `${session.title} on ${toNonBreaking(formatDay(session.startsAt))}`;

  if (status === 'paid') {
    return {
      icon: 'check-bold',
      tone: 'success',
      title: 'Your place is paid for',
      message: `You’re booked for ${subject}.`,
      actionLabel: 'View booking',
      route: { name: 'BookingDetail', params: { bookingId } },
    };
  }
  if (status === 'expired') {
    return {
      icon: 'timer-off-outline',
      tone: 'warning',
      title: 'This link has expired',
      message: `Your place at ${subject} was released. You can book your own if there’s still room.`,
      actionLabel: 'Check availability',
      route: { name: 'SessionDetail', params: { sessionId: session.id } },
    };
  }
  return {
    icon: 'calendar-remove-outline',
    tone: 'error',
    title: 'This booking was cancelled',
    message: `There’s nothing to pay for ${subject}.`,
    actionLabel: 'See what else is on',
  };
}
