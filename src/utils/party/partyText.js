import { formatParticipantNames } from '../bookings/participants';
import { formatDeadline } from '../dateTime';
import { isPrivateHire } from '../schedule/sessionState';
import { getFirstName } from '../text';

import { estimatePaymentDueAt, isPaysOwnAllowed } from './partyRules';

/** Says who is in a party that is not booked yet, and who pays. */
export function describePartyDraft(companions, maxPartySize) {
  if (companions.length === 0) {
    return {
      title: 'Just you',
      subtitle: `Bring ${maxPartySize === 2 ? '1' : `up to ${maxPartySize - 1}`} more`,
    };
  }
  const title = formatParticipantNames([
    { isCaller: true },
    ...companions.map(({ name }) => ({ name, isCaller: false })),
  ]);
  const payers = companions.filter((companion) => companion.paysOwn);
  if (payers.length === 0) {
    return { title, subtitle: `You pay for ${companions.length === 1 ? 'both' : 'everyone'}` };
  }
  return {
    title,
    subtitle:
      payers.length === 1
        ? `${getFirstName(payers[0].name)} pays their own`
        : `${payers.length} pay their own`,
  };
}

/** Says how a self-paying companion pays, or why none can. Null when there is nothing to say. */
export function describeCompanionPayment(session, { name, paysOwn }, now) {
  if (!isPaysOwnAllowed(session, now)) {
    return 'It’s too close to the start for them to pay separately.';
  }
  if (!paysOwn) {
    return null;
  }
  const linkSentence = `We’ll email ${name ? getFirstName(name) : 'them'} a payment link`;
  const deadline = formatDeadline(estimatePaymentDueAt(session, now), now);
  return isPrivateHire(session)
    ? `${linkSentence}. You pay their share now, and get it back if they pay by ${deadline}.`
    : `${linkSentence} and keep the place until ${deadline}.`;
}
