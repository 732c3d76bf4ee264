import { formatDeadline } from '../dateTime';
import { getFirstName } from '../text';

// The API allows a booker without a name, and erases the name of a deleted account.
const FALLBACK_NAME = 'Guest';

export function getParticipantName({ name, isCaller }) {
  return isCaller ? 'You' : name || FALLBACK_NAME;
}

export function getParticipantFirstName(participant) {
  return getFirstName(getParticipantName(participant));
}

/** "Sam", "You and Sam", "You, Sam and Jo" or "You, Sam and 4 others" */
export function formatParticipantNames(participants) {
  const names = [...participants]
    .sort((first, second) => Number(second.isCaller) - Number(first.isCaller))
    .map(getParticipantFirstName);
  if (names.length <= 2) {
    return names.join(' and ');
  }
  const remainder = names.length === 3 ? names[2] : `${names.length - 2} others`;
  return `${names[0]}, ${names[1]} and ${remainder}`;
}

function filterByPaymentStatus(participants, status) {
  return participants.filter(({ paymentStatus }) => paymentStatus === status);
}

/** @returns {{title: string, subtitle: string, tone: string}} Who is in the party, and who owes. */
export function describeParty(participants, now) {
  const awaiting = filterByPaymentStatus(participants, 'awaiting');
  const expired = filterByPaymentStatus(participants, 'expired');
  const active = participants.filter((participant) => !expired.includes(participant));
  const title =
    active.length === 1 && active[0].isCaller ? 'Just you' : formatParticipantNames(active);

  if (awaiting.length > 0) {
    const deadline = formatDeadline(awaiting[0].paymentDueAt, now);
    const isOnlyCallerAwaiting = awaiting.every(({ isCaller }) => isCaller);
    const subject = isOnlyCallerAwaiting ? 'Pay' : `${formatParticipantNames(awaiting)} to pay`;
    return { title, subtitle: `${subject} by ${deadline}`, tone: 'info' };
  }
  if (expired.length > 0) {
    return {
      title,
      subtitle: `${formatParticipantNames(expired)} didn’t pay in time`,
      tone: 'neutral',
    };
  }
  return { title, subtitle: active.length === 2 ? 'Both paid' : 'All paid', tone: 'neutral' };
}

/** @returns {{label: string, tone: string, detail: string}} One participant's payment. */
export function describeParticipantPayment(participant, booker, now) {
  if (participant.paymentStatus === 'awaiting') {
    const deadline = formatDeadline(participant.paymentDueAt, now);
    return { label: 'To pay', tone: 'info', detail: `By ${deadline}` };
  }
  if (participant.paymentStatus === 'expired') {
    return { label: 'Place freed', tone: 'warning', detail: 'Didn’t pay in time' };
  }
  const paid = { label: 'Paid', tone: 'success' };
  if (participant.id === booker.id) {
    return { ...paid, detail: 'Made the booking' };
  }
  if (participant.paysOwn) {
    return { ...paid, detail: 'Paid separately' };
  }
  return { ...paid, detail: `${getParticipantFirstName(booker)} paid` };
}

/** Says what a cancellation does to `companions`, of whom there is at least one. */
export function describeCancelledCompanions(companions, isRefundable) {
  const names = formatParticipantNames(companions);
  const effect =
    companions.length === 1
      ? `${names}’s place is cancelled too.`
      : `${names} lose their places too.`;
  const payers = filterByPaymentStatus(companions, 'paid').filter(({ paysOwn }) => paysOwn);
  if (payers.length === 0) {
    return effect;
  }
  return `${effect} ${formatParticipantNames(payers)} ${isRefundable ? 'will' : 'won’t'} get back what they paid.`;
}
