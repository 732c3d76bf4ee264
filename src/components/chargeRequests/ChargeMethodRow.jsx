import { useIsOnline } from '../../hooks/useIsOnline';
import { findPayment, getPaymentLabel } from '../../utils/orders/payments';
import { SelectedCardRow } from '../cards/SelectedCardRow';
import { ListRow } from '../ListRow';

import { ChargeCreditRow } from './ChargeCreditRow';

/** What pays, or paid, the request of a `useChargeDecision`. */
export function ChargeMethodRow({ decision, isPending }) {
  const { chargeRequest, order, creditBalance, cardChoice, progress } = decision;
  const isOnline = useIsOnline();

  if (creditBalance) {
    return (
      <ChargeCreditRow
        chargeRequest={chargeRequest}
        creditBalance={creditBalance}
        isPending={isPending}
      />
    );
  }
  if (isPending) {
    return (
      <SelectedCardRow
        cardChoice={cardChoice}
        isDeclined={progress.isCardDeclined}
        isDisabled={!isOnline || progress.isOpen}
      />
    );
  }
  const payment = order && findPayment(order, 'card');
  return (
    <ListRow
      icon="credit-card-outline"
      title="By card"
      subtitle={payment && getPaymentLabel(payment)}
    />
  );
}
