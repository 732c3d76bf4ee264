import { describeError } from '../errorMessages';

/**
 * `checking` means that money may have been taken, and that only reading the order can tell.
 *
 * @typedef {'idle' | 'submitting' | 'challenge' | 'checking'} PaymentPhase
 * @typedef {{code: string, details?: object}} PaymentFailure
 */

const NOTICES_BY_FAILURE_CODE = {
  challenge_closed: {
    tone: 'warning',
    icon: 'shield-alert-outline',
    title: 'Your bank hasn’t verified this payment',
    message: 'Nothing was taken. Try again, or use another card.',
  },
  payment_failed: {
    title: 'The payment didn’t go through',
    message: 'Nothing was taken. You can try again.',
  },
  payment_refunded: {
    title: 'The payment couldn’t be completed',
    message: 'Your card was charged, and is being refunded in full.',
  },
  payment_unconfirmed: {
    title: 'We couldn’t confirm the payment',
    message: 'It’s safe to try again. You’ll only pay once.',
  },
};

export function hasOpenPaymentAttempt(order) {
  return ['processing', 'requires_challenge'].includes(order?.lastPaymentAttempt?.status);
}

/** Whether the server may have acted on the request that failed with `error`. */
function isOutcomeUnknown(error) {
  return Boolean(error) && (error.status === undefined || error.status >= 500);
}

/**
 * @param {object} progress
 * @param {object} [progress.order]
 * @param {{isPending: boolean, error: ?object, submittedAt: number}} progress.mutation
 * @param {number} progress.lastReadAt When the server last described the order, in epoch ms.
 * @param {string} [progress.closedChallengeUrl] The challenge that the user closed.
 * @returns {PaymentPhase}
 */
export function getPaymentPhase({ order, mutation, lastReadAt, closedChallengeUrl }) {
  const isOrderOutdated = lastReadAt < mutation.submittedAt;

  if (mutation.isPending || (isOrderOutdated && !mutation.error)) {
    return 'submitting';
  }
  if (isOrderOutdated && isOutcomeUnknown(mutation.error)) {
    return 'checking';
  }
  if (order?.lastPaymentAttempt?.status === 'processing') {
    return 'checking';
  }
  return order?.challengeUrl && order.challengeUrl !== closedChallengeUrl ? 'challenge' : 'idle';
}

/**
 * Returns why an idle payment did not complete, from the request's `error` or else the order.
 *
 * @returns {?PaymentFailure}
 */
export function findPaymentFailure(order, error) {
  if (error && !isOutcomeUnknown(error)) {
    return error;
  }
  const { status, declineReason } = order?.lastPaymentAttempt ?? {};
  if (status === 'refunded') {
    return { code: 'payment_refunded' };
  }
  if (error) {
    // The last attempt can predate the request whose response was lost.
    return { code: 'payment_unconfirmed' };
  }
  switch (status) {
    case 'declined':
      return { code: 'card_declined', details: { reason: declineReason } };
    case 'requires_challenge':
      return { code: 'challenge_closed' };
    case 'failed':
      return { code: 'payment_failed' };
    default:
      return null;
  }
}

/** Returns the props of the `Notice` that explains a `PaymentFailure`. */
export function describePaymentFailure(failure) {
  const notice = { tone: 'error', ...describeError(failure) };
  switch (failure.code) {
    case 'card_declined':
      return { ...notice, icon: 'credit-card-off-outline' };
    case 'price_changed':
      return { ...notice, tone: 'warning', icon: 'tag-outline' };
    case 'invalid_voucher':
      return {
        ...notice,
        message: 'We’ve taken it off this order. Check the new total before you pay.',
      };
    default:
      return { ...notice, ...NOTICES_BY_FAILURE_CODE[failure.code] };
  }
}
