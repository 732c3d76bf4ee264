import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CloseBar } from '../../components/checkout/CloseBar';
import { ConfirmationHeading } from '../../components/checkout/ConfirmationHeading';
import { PaidWithRows } from '../../components/checkout/PaidWithRows';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TicketSkeleton } from '../../components/TicketSkeleton';
import { EntitlementCard } from '../../components/wallet/EntitlementCard';
import { useConfirmationBannerDismissal } from '../../hooks/notifications/useConfirmationBannerDismissal';
import { useOrder } from '../../hooks/orders/useOrders';

const VOUCHER_CONTENT = {
  title: 'Ready to give',
  message: 'Share the code, or spend it yourself.',
  actionLabel: 'Go to wallet',
  tabName: 'Wallet',
};

const TRANSFERRED_VOUCHER_CONTENT = {
  ...VOUCHER_CONTENT,
  title: 'Your gift has arrived',
  message: 'It’s now in their wallet.',
};

const DEFAULT_CONTENT = {
  title: 'It’s in your wallet',
  message: 'It applies automatically when you book.',
  actionLabel: 'Find a time',
  tabName: 'Schedule',
};

/** An order loses its `entitlement` once another user has added the voucher to their wallet. */
function getContent(entitlement) {
  if (!entitlement) {
    return TRANSFERRED_VOUCHER_CONTENT;
  }
  return entitlement.type === 'voucher' ? VOUCHER_CONTENT : DEFAULT_CONTENT;
}

export function PurchaseConfirmedScreen({ navigation, route }) {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const { title, message, actionLabel, tabName } = getContent(orderQuery.data?.entitlement);
  useConfirmationBannerDismissal(orderId);

  return (
    <Screen
      header={<CloseBar />}
      footer={
        orderQuery.data && (
          <ScreenFooter>
            <Button
              label={actionLabel}
              onPress={() => navigation.popTo('Tabs', { screen: tabName })}
            />
            <Button
              label="View receipt"
              variant="secondary"
              onPress={() => navigation.navigate('Receipt', { orderId })}
            />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={orderQuery} skeleton={<TicketSkeleton />}>
        {(order) => (
          <>
            <ConfirmationHeading overline="Purchase confirmed" title={title} message={message} />
            {order.entitlement && <EntitlementCard entitlement={order.entitlement} />}
            <Card>
              <PaidWithRows order={order} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
