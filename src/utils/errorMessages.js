import { pluralize } from './text';

const DESCRIPTIONS_BY_CODE = {
  network_error: { title: 'Can’t reach Passfold', message: 'Check your connection and try again.' },
  timeout: { title: 'That took too long', message: 'Check your connection and try again.' },
  service_unavailable: {
    title: 'Passfold is unavailable right now',
    message: 'Try again in a few minutes.',
  },
  rate_limited: { title: 'Too many attempts', message: 'Wait a few minutes, then try again.' },
  invalid_request: {
    title: 'Some details aren’t right',
    message: 'Check what you entered and try again.',
  },
  payload_too_large: { title: 'That’s too much to send', message: 'Shorten it and try again.' },
  invalid_auth_code: {
    title: 'Code didn’t work',
    message: 'Check the newest email and try again.',
  },
  unauthenticated: { title: 'You’ve been signed out', message: 'Sign in again to carry on.' },
  forbidden: {
    title: 'This isn’t available to you',
    message: 'It belongs to another account or place.',
  },
  not_found: { title: 'We couldn’t find that', message: 'It may have been removed.' },
  invalid_state: {
    title: 'That’s no longer possible',
    message: 'Something changed since you opened this. Check the latest details.',
  },
  session_full: {
    title: 'This just filled up',
    message: 'There aren’t enough places left. Join the waitlist or pick another time.',
  },
  session_closed: {
    title: 'Booking has closed',
    message: 'This has started or been cancelled. Pick another time.',
  },
  session_not_full: {
    title: 'A place just opened up',
    message: 'There’s no need to wait. You can book it now.',
  },
  already_booked: { title: 'You’re already booked', message: 'You’ll find it under Bookings.' },
  already_waitlisted: {
    title: 'You’re already on the waitlist',
    message: 'We’ll tell you when a place opens up.',
  },
  invalid_party: {
    title: 'Check who’s coming',
    message:
      'The group may be too large, an email may be repeated, or it’s too late for others to pay.',
  },
  hold_expired: {
    title: 'Your hold ran out',
    message: 'Nothing was taken. Book again if there’s still room.',
  },
  offer_expired: { title: 'This offer ran out', message: 'The place has gone to the next person.' },
  booking_cancelled: {
    title: 'This booking was cancelled',
    message: 'Pick another time from the schedule.',
  },
  refund_changed: {
    title: 'Free cancellation just ended',
    message: 'Your booking stands. Check what comes back before you cancel.',
  },
  price_changed: {
    title: 'The price has changed',
    message: 'Nothing was taken. Check the new total before you pay.',
  },
  card_declined: { title: 'Card declined', message: 'Nothing was taken. Try another card.' },
  invalid_voucher: {
    title: 'That voucher can’t be used',
    message: 'Check the code, and that it’s for this place and still in date.',
  },
  insufficient_credit: {
    title: 'Not enough credit',
    message: 'Nothing was taken. You can top up at the front desk.',
  },
  charge_request_expired: {
    title: 'This request has expired',
    message: 'Nothing was charged. Ask the front desk for a new one.',
  },
  checkin_window_closed: {
    title: 'Check-in isn’t open',
    message: 'It opens shortly before the start and closes 15 minutes after.',
  },
  waiver_unsigned: { title: 'There’s a form to sign first', message: 'Sign it, then check in.' },
  waiver_version_outdated: {
    title: 'This form has been updated',
    message: 'Read the new version and sign again.',
  },
};

const UNKNOWN_ERROR_DESCRIPTION = {
  title: 'Something went wrong',
  message: 'That’s on our side. Please try again.',
};

/**
 * Maps an error to the user's words. `error.message` is technical and is never shown.
 *
 * @param {{code?: string, details?: object, retryAfterSeconds?: number}} error
 * @returns {{title: string, message: string}}
 */
export function describeError({ code, details, retryAfterSeconds }) {
  const description = DESCRIPTIONS_BY_CODE[code] ?? UNKNOWN_ERROR_DESCRIPTION;
  if (code === 'card_declined' && details?.reason) {
    const reason = details.reason.replaceAll('_', ' ');
    return { ...description, title: `${description.title}: ${reason}` };
  }
  if (code === 'rate_limited' && retryAfterSeconds) {
    return { ...description, message: `Try again in ${formatRetryDelay(retryAfterSeconds)}.` };
  }
  return description;
}

function formatRetryDelay(seconds) {
  return seconds < 60 ? pluralize(seconds, 'second') : pluralize(Math.ceil(seconds / 60), 'minute');
}
