import { useOrder } from '../../hooks/orders/useOrders';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';

import { RefundRows } from './RefundRows';

/** What came back from the order of a cancelled booking. It renders nothing without a refund. */
export function OrderRefunds({ orderId }) {
  const { currencyDigits } = useActiveBusiness();
  const refunds = useOrder(orderId).data?.refunds ?? [];

  return <RefundRows refunds={refunds} isRefundable currencyDigits={currencyDigits} />;
}
