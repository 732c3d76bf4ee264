import { useNavigation } from '@react-navigation/native';

import { getSessionState } from '../../utils/schedule/sessionState';
import { pluralize } from '../../utils/text';
import { Notice } from '../Notice';

const NOTICES_BY_ACTION = {
  open_schedule: {
    icon: 'clock-check-outline',
    title: 'Booking has closed',
    message: 'This has already started.',
  },
  resume_checkout: {
    tone: 'accent',
    icon: 'timer-outline',
    title: 'You’re nearly there',
    message: 'Finish checking out before your hold runs out.',
  },
  view_booking: {
    tone: 'success',
    title: 'You’re booked',
    message: 'Your booking has your check-in code.',
  },
  view_offer: {
    tone: 'accent',
    icon: 'timer-outline',
    title: 'It’s your turn',
    message: 'Claim your offer before it goes to the next person.',
  },
  view_waitlist: {
    tone: 'info',
    icon: 'timer-sand',
    title: 'You’re waiting for this one',
    message: 'We’ll tell you when it’s your turn.',
  },
};

/** Explains any `action` other than a plain Book or Join waitlist. */
export function SessionStateNotice({ session, action, partySize }) {
  const navigation = useNavigation();
  const state = getSessionState(session);

  if (state === 'cancelled') {
    return (
      <Notice
        tone="error"
        icon="calendar-remove"
        title="This has been cancelled"
        message="Anyone who booked gets everything back."
      />
    );
  }
  if (action === 'join_waitlist' && state === 'open') {
    return (
      <Notice
        tone="info"
        title={`Only ${pluralize(session.remainingCapacity, 'place')} left`}
        message={`Remove someone to book now, or wait for ${partySize} places together.`}
      />
    );
  }
  if (action === 'book' && state === 'waiting') {
    return (
      <Notice
        tone="info"
        title="You’re waiting for more places"
        message="Booking a smaller group now takes you off the waitlist."
        actionLabel="View waitlist"
        onAction={() =>
          navigation.navigate('Waitlist', { entryId: session.viewer.waitlistEntryId })
        }
      />
    );
  }
  return action in NOTICES_BY_ACTION ? <Notice {...NOTICES_BY_ACTION[action]} /> : null;
}
