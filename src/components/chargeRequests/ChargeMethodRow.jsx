import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { getCreditAfterCharge } from '../../utils/chargeRequests';
import { findPayment, getPaymentLabel } from '../../utils/payments';
import { SelectedCardRow } from '../cards/SelectedCardRow';
import { ListRow } from '../ListRow';

function CreditRow({ chargeRequest, creditBalance, isPending }) {
  const { formatMoney } = useMoneyFormat();
  const creditAfter = getCreditAfterCharge(chargeRequest, creditBalance);
  const isShort = isPending && creditAfter.amount < 0;
  const balance = formatMoney(creditBalance);

  return (
    <ListRow
      icon="wallet-outline"
      tone={isShort ? 'error' : 'neutral'}
      title="From account credit"
      subtitle={
        isPending && !isShort
          ? `${balance} now, ${formatMoney(creditAfter)} after`
          : `You have ${balance}`
      }
    />
  );
}

/** What pays, or paid, the request of a `useChargeDecision`. */
export function ChargeMethodRow({ decision, isPending }) {
  const { chargeRequest, order, creditBalance, cardChoice, progress } = decision;
  const isOnline = useIsOnline();

  if (creditBalance) {
    return (
      <CreditRow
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
