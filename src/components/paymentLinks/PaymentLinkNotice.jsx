import { useSharePaymentLink } from '../../hooks/paymentLinks/useSharePaymentLink';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDeadline } from '../../utils/dateTime';
import { getFirstName } from '../../utils/text';
import { Notice } from '../Notice';

/** The deadline of a `participant` who has a `paymentUrl`, with the action that shares it. */
export function PaymentLinkNotice({ participant, session }) {
  const now = useServerTime();
  const sharePaymentLink = useSharePaymentLink();
  const deadline = formatDeadline(participant.paymentDueAt, now);

  return (
    <Notice
      tone="info"
      icon="link-variant"
      title={`${getFirstName(participant.name)} has until ${deadline} to pay.`}
      actionLabel="Share the payment link"
      onAction={() => sharePaymentLink(participant, session)}
    />
  );
}
