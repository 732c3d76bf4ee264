import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CloseBar } from '../../components/checkout/CloseBar';
import { ConfirmationHeading } from '../../components/checkout/ConfirmationHeading';
import { PaidWithRows } from '../../components/checkout/PaidWithRows';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { EntitlementCard } from '../../components/wallet/EntitlementCard';
import { useOrder } from '../../hooks/useOrders';

const VOUCHER_CONTENT = {
  title: 'Ready to give',
  message: 'Share the code, or spend it yourself.',
  actionLabel: 'Go to wallet',
  tabName: 'Wallet',
};

const DEFAULT_CONTENT = {
  title: 'It’s in your wallet',
  message: 'It applies automatically when you book.',
  actionLabel: 'Find a time',
  tabName: 'Schedule',
};

export function PurchaseConfirmedScreen({ navigation, route }) {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const isVoucher = orderQuery.data?.entitlement.type === 'voucher';
  const { title, message, actionLabel, tabName } = isVoucher ? VOUCHER_CONTENT : DEFAULT_CONTENT;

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
      <QueryView query={orderQuery}>
        {(order) => (
          <>
            <ConfirmationHeading overline="Purchase confirmed" title={title} message={message} />
            <EntitlementCard entitlement={order.entitlement} />
            <Card>
              <PaidWithRows order={order} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
