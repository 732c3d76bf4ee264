import { useNavigation } from '@react-navigation/native';

import { getMaxPartySize } from '../../utils/party/partyRules';
import { isPrivateHire } from '../../utils/schedule/sessionState';
import { useNamePrompt } from '../account/useNamePrompt';
import { useStartCheckout } from '../checkout/useStartCheckout';
import { useJoinWaitlist } from '../waitlist/useWaitlist';

import { useOpenSchedule } from './useOpenSchedule';

/** Returns `runAction`, which performs a `SessionAction`, with the state of its request. */
export function useSessionActions({ session, companions, partySize }) {
  const navigation = useNavigation();
  const openSchedule = useOpenSchedule();
  const holdMutation = useStartCheckout();
  const joinMutation = useJoinWaitlist();
  const [bookSession, namePromptProps] = useNamePrompt(holdMutation.mutate);
  const { bookingId, waitlistEntryId } = session.viewer;

  function runAction(action) {
    switch (action) {
      case 'book':
      case 'resume_checkout':
        return bookSession({ session, companions });
      case 'join_waitlist':
        // A private hire is offered whole, so a smaller size would only limit the later claim.
        return joinMutation.mutate({
          sessionId: session.id,
          partySize: isPrivateHire(session) ? getMaxPartySize(session) : partySize,
        });
      case 'view_booking':
        return navigation.navigate('BookingDetail', { bookingId });
      case 'view_offer':
      case 'view_waitlist':
        return navigation.navigate('Waitlist', { entryId: waitlistEntryId });
      case 'open_schedule':
        return openSchedule();
    }
  }

  const lastMutation =
    joinMutation.submittedAt > holdMutation.submittedAt ? joinMutation : holdMutation;
  return {
    runAction,
    isPending: lastMutation.isPending,
    error: lastMutation.error,
    namePromptProps,
  };
}
