import { formatDayTime, formatDeadline, formatInlineDayTime, formatZonedTime } from '../dateTime';
import { describeError } from '../errorMessages';

import {
  findUnpaidCaller,
  getCheckinWindowState,
  hasReceipt,
  isBeforeCancelCutoff,
} from './bookingRules';
import { getParticipantFirstName } from './participants';

const TAGS_BY_STATUS = {
  pending_payment: { label: 'Not paid yet', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  checked_in: { label: 'Checked in', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  no_show: { label: 'Missed', tone: 'warning' },
};

/** @returns {{label: string, tone: string}} */
export function describeBookingStatus(booking) {
  return TAGS_BY_STATUS[findUnpaidCaller(booking) ? 'pending_payment' : booking.status];
}

/** "K7M4 XQ2P" */
export function formatCheckinCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function describeCheckinWindow(booking, now) {
  switch (getCheckinWindowState(booking, now)) {
    case 'not_open':
      return `Check-in opens ${formatInlineDayTime(booking.checkinOpensAt, now)}`;
    case 'open':
      return `Check-in is open until ${formatZonedTime(booking.checkinClosesAt)}`;
    default:
      return `Check-in closed at ${formatZonedTime(booking.checkinClosesAt)}`;
  }
}

/** Says until when the caller can change `booking` at no cost. */
export function describeChangeTerms(booking, now) {
  if (!hasReceipt(booking)) {
    return 'You can leave until the start';
  }
  if (!isBeforeCancelCutoff(booking, now)) {
    return `Free changes ended ${formatInlineDayTime(booking.cancelCutoffAt, now)}`;
  }
  const cutoff = formatDeadline(booking.cancelCutoffAt, now);
  return `Free to ${booking.isBooker ? 'move or cancel' : 'leave'} until ${cutoff}`;
}

/** Summarises a `CancellationPreview` in one sentence. */
export function describeRefundTerms({ isRefundable, cancelCutoffAt, items }) {
  if (items.length === 0) {
    return 'You paid nothing for this, so you lose nothing.';
  }
  return isRefundable
    ? 'You’re before the cutoff, so you get it all back.'
    : `The cutoff was ${formatDayTime(cancelCutoffAt)}, so nothing comes back.`;
}

/** @returns {{title: string, message: string}} Why a cancelled `booking` ended. */
export function describeCancellationReason(booking, businessName) {
  switch (booking.cancellationReason) {
    case 'hold_expired':
    case 'hold_released':
      return { title: 'This booking wasn’t completed', message: 'Nothing was taken.' };
    case 'cancelled_by_business':
      return {
        title: `Cancelled by ${businessName}`,
        message: 'Anything you paid comes back in full.',
      };
    case 'companion_left':
      return { title: 'You left this booking', message: 'The rest of the group is still booked.' };
    case 'companion_expired':
      return {
        title: 'Your place was released',
        message: 'It wasn’t paid for in time. Nothing was taken.',
      };
    default: {
      const bookerName = getParticipantFirstName(booking.participants[0]);
      return {
        title: `${bookerName} cancelled this booking`,
        message: 'Your place has been freed.',
      };
    }
  }
}

const RESCHEDULE_TITLES = {
  session_full: 'That time just filled up',
  session_closed: 'That time has started or been cancelled',
  already_booked: 'You or a companion already booked that time',
  invalid_party: 'That time can’t take your group',
  cutoff_passed: 'It’s too late to move this booking',
  session_mismatch: 'That time no longer matches your booking',
};

/** @returns {{title: string, message: string}} Why a reschedule request failed. */
export function describeRescheduleError(error) {
  const cause = error.code === 'invalid_state' ? error.details?.reason : error.code;
  const message = 'You keep your original time.';
  if (cause === 'entitlement_not_valid') {
    const { entitlementName } = error.details;
    const subject = entitlementName ? `Your ${entitlementName}` : 'A companion’s pack or pass';
    return { title: `${subject} isn’t valid at that time`, message };
  }
  return cause in RESCHEDULE_TITLES
    ? { title: RESCHEDULE_TITLES[cause], message }
    : describeError(error);
}
