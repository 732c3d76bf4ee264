import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { listCoverageUsages } from '../../utils/checkout/coverage';
import { getPaymentLabel } from '../../utils/orders/payments';
import { AmountRow } from '../AmountRow';

/** What a paid `order` used: packs and passes, then its payments. */
export function PaidWithRows({ order }) {
  const { formatMoney } = useMoneyFormat();
  const usages = listCoverageUsages(order.lines);

  if (usages.length === 0 && order.payments.length === 0) {
    return <AmountRow label="Total" value="Free" />;
  }
  return (
    <>
      {usages.map(({ id, name, value }) => (
        <AmountRow key={id} label={name} value={value} />
      ))}
      {order.payments.map((payment) => (
        <AmountRow
          key={payment.method}
          label={getPaymentLabel(payment)}
          value={formatMoney(payment.amount)}
        />
      ))}
    </>
  );
}
