import { EmptyView } from '../../components/EmptyView';
import { OrderRow } from '../../components/orders/OrderRow';
import { Screen } from '../../components/Screen';
import { SectionedQueryList } from '../../components/SectionedQueryList';
import { TitleBar } from '../../components/TitleBar';
import { useOrders } from '../../hooks/orders/useOrders';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { formatMonth } from '../../utils/dateTime';

/** Paid and refunded orders by month, newest first. */
export function OrdersScreen() {
  const openSchedule = useOpenSchedule();
  const ordersQuery = useOrders();

  return (
    <Screen header={<TitleBar title="Orders" />} isScrollable={false}>
      <SectionedQueryList
        query={ordersQuery}
        getSectionTitle={(order) => formatMonth(order.paidAt)}
        renderRow={(order) => <OrderRow order={order} />}
        empty={
          <EmptyView
            icon="receipt-text-outline"
            title="No orders yet"
            message="Every booking and purchase leaves its receipt here."
            actionLabel="See the schedule"
            onAction={openSchedule}
          />
        }
      />
    </Screen>
  );
}
