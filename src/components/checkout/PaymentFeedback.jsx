import { describePaymentFailure } from '../../utils/checkout/paymentProgress';
import { Notice } from '../Notice';

import { ChallengeModal } from './ChallengeModal';

/**
 * Shows where a `usePaymentProgress` stands: with the bank, being checked, or failed.
 *
 * @param {object} props
 * @param {string} [props.declineMessage] Replaces the text below a declined card's reason.
 */
export function PaymentFeedback({ progress, declineMessage }) {
  const { phase, failure, isCardDeclined, challengeUrl, closeChallenge } = progress;

  if (phase === 'challenge') {
    return <ChallengeModal url={challengeUrl} onClose={closeChallenge} />;
  }
  if (phase === 'checking') {
    return (
      <Notice
        tone="info"
        icon="progress-clock"
        title="We’re checking your payment"
        message="It’s taking longer than usual. There’s no need to pay again."
      />
    );
  }
  if (!failure) {
    return null;
  }
  const notice = describePaymentFailure(failure);
  return <Notice {...notice} message={(isCardDeclined && declineMessage) || notice.message} />;
}
