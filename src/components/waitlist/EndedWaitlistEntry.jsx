import { useNavigation } from '@react-navigation/native';

import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { hasSessionStarted } from '../../utils/schedule/sessionState';
import { EmptyView } from '../EmptyView';

const ENDINGS = {
  offer_expired: {
    icon: 'timer-off-outline',
    tone: 'warning',
    title: 'This offer has expired',
    message: 'It wasn’t claimed in time, so the place has been passed on. You paid nothing.',
  },
  left: {
    icon: 'exit-to-app',
    tone: 'neutral',
    title: 'You’ve left the waitlist',
    message: 'We won’t offer you a place for this one.',
  },
  session_started: {
    icon: 'timer-sand-complete',
    tone: 'neutral',
    title: 'No place opened up',
    message: 'The waitlist closed before your turn came. You paid nothing.',
  },
  session_cancelled: {
    icon: 'calendar-remove',
    tone: 'error',
    title: 'This has been cancelled',
    message: 'The waitlist has closed. You paid nothing.',
  },
  booking_cancelled: {
    icon: 'ticket-outline',
    tone: 'neutral',
    title: 'This place is no longer yours',
    message: 'You claimed it, but the booking wasn’t completed or was cancelled.',
  },
};

/** Says how an entry ended. It leads back to the session while that is open, else to the Schedule. */
export function EndedWaitlistEntry({ ending, session, now }) {
  const navigation = useNavigation();
  const openSchedule = useOpenSchedule();
  const isSessionOpen = session.status === 'open' && !hasSessionStarted(session, now);

  return isSessionOpen ? (
    <EmptyView
      {...ENDINGS[ending]}
      actionLabel="Check availability"
      onAction={() => navigation.popTo('SessionDetail', { sessionId: session.id })}
    />
  ) : (
    <EmptyView {...ENDINGS[ending]} actionLabel="Find another time" onAction={openSchedule} />
  );
}
