import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ReceiptSkeleton } from '../../components/orders/ReceiptSkeleton';
import { ReceiptTicket } from '../../components/orders/ReceiptTicket';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useBooking } from '../../hooks/bookings/useBookings';
import { useOrder } from '../../hooks/orders/useOrders';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useServices } from '../../hooks/useServices';
import { createReceipt, formatReceiptText } from '../../utils/orders/receipts';

/** An order's lines, payments and refunds, which the user can share as text. */
export function ReceiptScreen({ navigation, route }) {
  const business = useActiveBusiness();
  const { sharing } = useServices();
  const orderQuery = useOrder(route.params.orderId);
  const order = orderQuery.data;
  const booking = useBooking(order?.bookingId).data;
  const receipt = order?.receiptNo ? createReceipt(order, business, booking?.session) : null;

  const shareButton = receipt && (
    <IconButton
      icon="export-variant"
      label="Share receipt"
      onPress={() => sharing.shareText(formatReceiptText(receipt, business))}
    />
  );

  return (
    <Screen
      header={<TitleBar title="Receipt" trailing={shareButton} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryView
        query={orderQuery}
        skeleton={<ReceiptSkeleton />}
        isEmpty={() => !receipt}
        empty={
          <EmptyView
            icon="receipt-text-remove-outline"
            title="There’s no receipt for this"
            message="The order wasn’t completed. If your card was charged for it, that’s refunded in full."
            actionLabel="See your orders"
            onAction={() => navigation.popTo('Orders')}
          />
        }
      >
        {({ bookingId, entitlement }) => (
          <>
            <ReceiptTicket receipt={receipt} business={business} />
            {bookingId && (
              <Button
                label="View booking"
                variant="secondary"
                onPress={() => navigation.navigate('BookingDetail', { bookingId }, { pop: true })}
              />
            )}
            {entitlement && (
              <Button
                label="View in wallet"
                variant="secondary"
                onPress={() =>
                  navigation.navigate(
                    'EntitlementDetail',
                    { entitlementId: entitlement.id },
                    { pop: true },
                  )
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
