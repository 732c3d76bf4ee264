import { useNavigation } from '@react-navigation/native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { formatDayMonth } from '../../utils/dateTime';
import { describeReceiptStatus } from '../../utils/orders/receipts';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';
import { Price } from '../Price';

const ICONS_BY_KIND = {
  booking: 'ticket-confirmation-outline',
  product: 'cards-outline',
  charge_request: 'shopping-outline',
};

/** The pack or pass that an order used, if any. A total above zero was paid on top of it. */
function describeCoverage({ lines, total }) {
  const name = lines.find((line) => line.coverage)?.coverage.name;
  return name && total.amount > 0 ? `Part from ${name}` : name;
}

/** A paid or refunded `order`. It opens the receipt. */
export function OrderRow({ order }) {
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const hasRefund = order.status === 'refunded' || order.refunds.length > 0;

  return (
    <ListRow
      icon={hasRefund ? 'backup-restore' : ICONS_BY_KIND[order.kind]}
      tone={hasRefund ? 'info' : 'neutral'}
      title={order.title}
      subtitle={joinDetails(
        formatDayMonth(order.paidAt),
        hasRefund ? describeReceiptStatus(order).label : describeCoverage(order),
      )}
      trailing={<Price value={formatMoney(order.total)} />}
      onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
    />
  );
}
