import { formatDayTime } from '../../utils/dateTime';
import { useActiveBusiness } from '../useActiveBusiness';
import { useServices } from '../useServices';

/** Returns a function that opens the share sheet with an awaiting companion's payment link. */
export function useSharePaymentLink() {
  const business = useActiveBusiness();
  const { sharing } = useServices();

  return function sharePaymentLink(participant, session) {
    return sharing.shareText(
      `I’ve saved you a place at ${session.title}, ${business.name}, on ${formatDayTime(session.startsAt)}.\n` +
        `Pay by ${formatDayTime(participant.paymentDueAt)} to keep it: ${participant.paymentUrl}`,
    );
  };
}
