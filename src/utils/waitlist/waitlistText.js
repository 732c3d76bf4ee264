import { formatDayTime } from '../dateTime';
import { isPrivateHire } from '../schedule/sessionState';
import { joinDetails, pluralize } from '../text';

export function getOfferTitle({ session, partySize }) {
  if (isPrivateHire(session)) {
    return 'Your time opened up';
  }
  return partySize === 1 ? 'A place opened up' : `${partySize} places opened up`;
}

/** "Thu 14 Jan, 19:15 · 2 places". A private hire names its resource instead of a party size. */
export function describeWaitlistEntry({ session, partySize }, now) {
  return joinDetails(
    formatDayTime(session.startsAt, now),
    isPrivateHire(session) ? session.resourceName : pluralize(partySize, 'place'),
  );
}

export function describeWaitlistTerms({ status }, offerHoldMin) {
  const firstSentence =
    status === 'offered'
      ? 'If time runs out, the offer goes to the next person.'
      : `When it’s your turn, you have up to ${pluralize(offerHoldMin, 'minute')} to claim.`;
  return `${firstSentence}\nYou pay nothing until you check out.`;
}

/** Returns Claim's label, and a `caption` when a party of `partySize` claims only part of the offer. */
export function describeClaim(entry, partySize) {
  if (partySize === entry.partySize || isPrivateHire(entry.session)) {
    return { label: 'Claim' };
  }
  return {
    label: `Claim ${partySize} of ${entry.partySize} places`,
    caption: 'Add everyone first to keep all your places',
  };
}
