import { describeError } from '../errorMessages';

/** The user's words for each `details.reason` of `invalid_party`. The companion form shares them. */
export const PARTY_ERROR_MESSAGES = {
  party_too_large: 'That’s more people than this booking allows, so remove someone',
  name_required: 'Add their name',
  email_required: 'Add their email, so that we can send the payment link',
  email_invalid: 'Their email doesn’t look right',
  email_repeated: 'Someone in your group already has that email',
  email_is_booker: 'That’s your own email, so enter theirs',
  pays_own_too_late: 'It’s too close to the start for others to pay, so choose “I’ll pay”',
};

/** `describeError`, but an `invalid_party` error names its cause and the companion concerned. */
export function describeBookingError(error, companions = []) {
  const description = describeError(error);
  if (error.code !== 'invalid_party') {
    return description;
  }
  const companion = companions[error.details?.companionIndex];
  return {
    title: companion ? `Check ${companion.name}’s details` : description.title,
    message: PARTY_ERROR_MESSAGES[error.details?.reason] ?? description.message,
  };
}
