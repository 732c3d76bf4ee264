import { getOrder, listOrders } from '../../api/orders';
import { hasOpenPaymentAttempt } from '../../utils/checkout/paymentProgress';
import { useBusinessPagedQuery, useBusinessQuery } from '../useApiQuery';

const OPEN_ATTEMPT_POLL_INTERVAL_MS = 1_500;

export function getOrderQueryKey(orderId) {
  return ['orders', 'detail', orderId];
}

/** Reads an order, and polls it while a payment attempt is open. It waits for an `orderId`. */
export function useOrder(orderId) {
  return useBusinessQuery({
    queryKey: getOrderQueryKey(orderId),
    request: (http) => getOrder(http, orderId),
    enabled: Boolean(orderId),
    refetchInterval: ({ state }) =>
      hasOpenPaymentAttempt(state.data) && OPEN_ATTEMPT_POLL_INTERVAL_MS,
  });
}

/** Lists the paid and refunded orders, newest first. */
export function useOrders() {
  return useBusinessPagedQuery({ queryKey: ['orders', 'list'], request: listOrders });
}
