import { useNavigation } from '@react-navigation/native';

import { getSessionState } from '../../utils/schedule/sessionState';
import { pluralize } from '../../utils/text';
import { Notice } from '../Notice';

/** Explains an `action` that the user may not expect. It renders nothing for the others. */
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
  if (action === 'open_schedule') {
    return (
      <Notice
        icon="clock-check-outline"
        title="Booking has closed"
        message="This has already started."
      />
    );
  }
  if (action === 'resume_checkout') {
    return (
      <Notice
        tone="accent"
        icon="timer-outline"
        title="You’re nearly there"
        message="Finish checking out before your hold runs out."
      />
    );
  }
  if (action === 'view_offer') {
    return (
      <Notice
        tone="accent"
        icon="timer-outline"
        title="A place opened up"
        message="Claim it before it goes to the next person."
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
  return null;
}
