import { formatISO } from 'date-fns/formatISO';
import { subHours } from 'date-fns/subHours';

import { formatDeadline, toZonedDate } from '../dateTime';
import { formatTimeSpan } from '../duration';
import { getMaxPartySize } from '../party/partyRules';
import { joinDetails, pluralize } from '../text';

import { isPrivateHire } from './sessionState';

/** Returns the props of the `Price` for the user's own line, or for a whole private hire. */
export function describeSessionPrice({ price, viewer }, formatAmount) {
  if (viewer.coverageName) {
    return { value: 'Included', color: 'onSuccessContainer' };
  }
  return {
    value: viewer.price.amount === 0 ? 'Free' : formatAmount(viewer.price),
    originalValue: viewer.price.amount < price.amount ? formatAmount(price) : undefined,
  };
}

/** Says what the price pays for. Only Checkout has the total for a party of `partySize`. */
export function describePriceBasis(session, partySize) {
  const { coverageName, isMemberRate } = session.viewer;
  const rateName = coverageName ?? (isMemberRate ? 'Member rate' : null);
  if (isPrivateHire(session) && !coverageName) {
    return rateName ?? (session.category === 'court' ? 'Whole court' : 'Whole booking');
  }
  return partySize > 1 ? 'For your place' : (rateName ?? 'Per person');
}

/** Returns the heading of a grid of time slots. Users choose a court by name, a treatment by title. */
export function describeResource(session) {
  const isCourt = session.category === 'court';
  const maxPartySize = getMaxPartySize(session);

  return {
    title: isCourt ? session.resourceName : session.title,
    subtitle: joinDetails(
      isCourt ? session.title : session.resourceName,
      formatTimeSpan(session.startsAt, session.endsAt),
      maxPartySize > 1 && `up to ${maxPartySize} ${isCourt ? 'players' : 'people'}`,
    ),
  };
}

export function describePrivateHire(session) {
  return {
    title: session.category === 'court' ? 'The whole court is yours' : 'It’s all yours',
    subtitle:
      getMaxPartySize(session) > 1
        ? 'One price, split evenly across your group'
        : 'No one else can book this time',
  };
}

/** Returns the cancellation terms of a booking made at `now`. */
export function describeCancellationTerms({ startsAt, cancelCutoffHours }, now) {
  const cutoffAt = subHours(toZonedDate(startsAt), cancelCutoffHours);
  const leadTime = `${pluralize(cancelCutoffHours, 'hour')} before`;
  if (now >= cutoffAt.getTime()) {
    return {
      title: 'No refund if you cancel',
      subtitle: `Free cancellation ends ${leadTime} the start`,
      tone: 'warning',
    };
  }
  const deadline = `${formatDeadline(formatISO(cutoffAt), now)}, ${leadTime}`;
  return {
    title: 'Free to cancel',
    subtitle: `Until ${cancelCutoffHours === 0 ? 'it starts' : deadline}`,
  };
}
