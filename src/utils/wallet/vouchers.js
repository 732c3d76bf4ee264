import * as z from 'zod/mini';

import { describeError } from '../errorMessages';
import { formatMoney } from '../money';

import { formatValidity } from './entitlements';

const MESSAGES_BY_REASON = {
  unknown: 'We don’t recognise that code. Check it, and that it’s for this place.',
  expired: 'That voucher has expired.',
  not_yet_valid: 'That voucher isn’t valid yet.',
  not_applicable: 'That voucher can’t be used for this.',
  spent: 'That voucher has already been spent.',
  owned_by_other_user: 'That voucher is already in someone else’s wallet.',
};

export const voucherCodeFormSchema = z.object({
  code: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Enter the code on your voucher'),
      z.maxLength(60, 'That code is too long'),
    ),
});

/** Returns why a voucher code was not accepted, as one message for its field. */
export function describeVoucherError(error) {
  if (error.code === 'invalid_voucher' && error.details?.reason in MESSAGES_BY_REASON) {
    return MESSAGES_BY_REASON[error.details.reason];
  }
  const { title, message } = describeError(error);
  return `${title}. ${message}`;
}

/** Returns the message that shares the code of `voucher` as a gift. */
export function createGiftMessage(voucher, business) {
  const value = formatMoney(voucher.valueLeft, business.currencyDigits);
  return [
    `Here’s ${value} to spend at ${business.name}.`,
    `Voucher code: ${voucher.code}`,
    `In the Passfold app, find ${business.name} and add the code in your Wallet. ${formatValidity(voucher)}.`,
  ].join('\n');
}
