import { useEffect, useState } from 'react';

import {
  findPaymentFailure,
  getPaymentPhase,
  hasOpenPaymentAttempt,
} from '../../utils/checkout/paymentProgress';
import { useUserCache } from '../useApiCache';
import { useServices } from '../useServices';

import { useResumableRoute } from './useResumePayment';

/**
 * Follows a payment from the `mutation` that starts it, through 3-D Secure or a timeout, to its
 * result. Checkout and charge requests share it.
 *
 * @param {object} payment
 * @param {object} [payment.order] From `useOrder`, which polls while an attempt is open.
 * @param {import('@tanstack/react-query').UseMutationResult} payment.mutation
 * @param {number} payment.lastReadAt When the server last described the order, in epoch ms.
 */
export function usePaymentProgress({ order, mutation, lastReadAt }) {
  const userCache = useUserCache();
  const { haptics } = useServices();
  const [closedChallengeUrl, setClosedChallengeUrl] = useState(null);
  const [dismissedSubmissionTime, setDismissedSubmissionTime] = useState(null);

  const phase = getPaymentPhase({ order, mutation, lastReadAt, closedChallengeUrl });
  const isOpen = phase !== 'idle';
  const isFailureHidden = isOpen || dismissedSubmissionTime === mutation.submittedAt;
  const failure = isFailureHidden ? null : findPaymentFailure(order, mutation.error);
  const isCardDeclined = failure?.code === 'card_declined';
  const isPolling = hasOpenPaymentAttempt(order);

  useResumableRoute(isOpen);

  useEffect(() => {
    if (isPolling) {
      // The result arrives outside any mutation, and can change bookings, the wallet and cards.
      return () => {
        userCache.invalidate();
      };
    }
  }, [isPolling, userCache]);

  useEffect(() => {
    if (isCardDeclined) {
      haptics.notifyError();
    }
  }, [haptics, isCardDeclined]);

  return {
    phase,
    isOpen,
    /** A payment that was sent before its deadline can still succeed after it. */
    isAwaitingResult: phase === 'submitting' || phase === 'checking',
    failure,
    isCardDeclined,
    hasNotice: phase === 'checking' || Boolean(failure),
    challengeUrl: phase === 'challenge' ? order.challengeUrl : null,
    closeChallenge: () => setClosedChallengeUrl(order?.challengeUrl),
    dismissFailure: () => setDismissedSubmissionTime(mutation.submittedAt),
  };
}
