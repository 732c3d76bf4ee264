import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { getCreditAfterCharge } from '../../utils/chargeRequests/chargeRequests';
import { ListRow } from '../ListRow';

export function ChargeCreditRow({ chargeRequest, creditBalance, isPending }) {
  const { formatMoney } = useMoneyFormat();
  const creditAfter = getCreditAfterCharge(chargeRequest, creditBalance);
  const isInsufficient = isPending && creditAfter.amount < 0;
  const balance = formatMoney(creditBalance);

  return (
    <ListRow
      icon="wallet-outline"
      tone={isInsufficient ? 'error' : 'neutral'}
      title="From account credit"
      subtitle={
        isPending && !isInsufficient
          ? `${balance} now, ${formatMoney(creditAfter)} after`
          : `You have ${balance}`
      }
    />
  );
}
