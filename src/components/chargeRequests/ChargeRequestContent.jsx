import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { formatDayTime, formatInlineDayTime } from '../../utils/dateTime';
import { formatTimeUntil } from '../../utils/duration';
import { describeError } from '../../utils/errorMessages';
import { ConfirmationHeading } from '../checkout/ConfirmationHeading';
import { PaymentFeedback } from '../checkout/PaymentFeedback';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { RowGroup } from '../RowGroup';

import { ChargeAmount } from './ChargeAmount';
import { ChargeMethodRow } from './ChargeMethodRow';

const NOTICES_BY_STATUS = {
  pending: {
    tone: 'success',
    icon: 'shield-check-outline',
    message: 'Nothing is charged unless you approve.',
  },
  declined: {
    icon: 'shield-check-outline',
    title: 'You declined this request',
    message: 'Nothing was charged.',
  },
  expired: {
    tone: 'warning',
    icon: 'timer-off-outline',
    ...describeError({ code: 'charge_request_expired' }),
  },
};

/** The body of a loaded `useChargeDecision`, whose request has `status` at `now`. */
export function ChargeRequestContent({ decision, status, now }) {
  const { chargeRequest, progress, hasSubmittedApproval } = decision;
  const { amount, reason, createdAt, expiresAt } = chargeRequest;
  const business = useActiveBusiness();
  const { formatMoney } = useMoneyFormat();
  const isPending = status === 'pending';
  // A closed request makes earlier failures irrelevant, except a charge that is being refunded.
  const hasFeedback = isPending || progress.failure?.code === 'payment_refunded';
  const statusNotice = hasFeedback && progress.hasNotice ? undefined : NOTICES_BY_STATUS[status];

  return (
    <>
      <OfflineNotice updatedAt={decision.updatedAt} />
      {hasFeedback && <PaymentFeedback progress={progress} />}
      {status === 'approved' && hasSubmittedApproval ? (
        <ConfirmationHeading
          overline="Charge approved"
          title={formatMoney(amount)}
          message={`Paid to ${business.name}`}
        />
      ) : (
        <ChargeAmount amount={amount} status={status} />
      )}
      <RowGroup>
        <ListRow
          icon="shopping-outline"
          title={reason}
          subtitle={`Requested ${formatInlineDayTime(createdAt, now)}`}
        />
        <ChargeMethodRow decision={decision} isPending={isPending} />
        {isPending && (
          <ListRow
            icon="timer-sand"
            title={`Expires ${formatTimeUntil(expiresAt, now)}`}
            subtitle={formatDayTime(expiresAt)}
          />
        )}
      </RowGroup>
      {statusNotice && <Notice {...statusNotice} />}
    </>
  );
}
