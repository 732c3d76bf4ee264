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

/** A paid or refunded `order`. It opens the receipt. */
export function OrderRow({ order }) {
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const hasRefund = order.status === 'refunded' || order.refunds.length > 0;
  const coverageName = order.lines.find((line) => line.coverage)?.coverage.name;

  return (
    <ListRow
      icon={hasRefund ? 'backup-restore' : ICONS_BY_KIND[order.kind]}
      tone={hasRefund ? 'info' : 'neutral'}
      title={order.title}
      subtitle={joinDetails(
        formatDayMonth(order.paidAt),
        hasRefund ? describeReceiptStatus(order).label : coverageName,
      )}
      trailing={<Price value={formatMoney(order.total)} />}
      onPress={() => navigation.navigate('Receipt', { orderId: order.id })}
    />
  );
}
