import { CheckoutContent } from '../../components/checkout/CheckoutContent';
import { CheckoutEndedView } from '../../components/checkout/CheckoutEndedView';
import { CheckoutFallback } from '../../components/checkout/CheckoutFallback';
import { CheckoutFooter } from '../../components/checkout/CheckoutFooter';
import { CountdownTag } from '../../components/CountdownTag';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useCheckout } from '../../hooks/checkout/useCheckout';
import { useCheckoutExit } from '../../hooks/checkout/useCheckoutExit';
import { useScrollToTopRef } from '../../hooks/useScrollToTopRef';
import { useServerTime } from '../../hooks/useServerTime';
import { getPaymentDeadline, hasCheckoutEnded } from '../../utils/checkout/checkoutEnding';

/** Pays a booker's order, a companion's own order or a product's order. */
export function CheckoutScreen({ route }) {
  const checkout = useCheckout(route.params);
  const { order, booking, unloadedQuery, progress } = checkout;
  const now = useServerTime(1_000);
  const scrollViewRef = useScrollToTopRef(progress.hasNotice);
  useCheckoutExit(order, booking);

  if (hasCheckoutEnded(order, booking, now) && !progress.isAwaitingResult) {
    return (
      <Screen header={<TitleBar title="Checkout" />}>
        <CheckoutEndedView order={order} booking={booking} />
      </Screen>
    );
  }

  const deadline = getPaymentDeadline(booking);
  return (
    <Screen
      ref={scrollViewRef}
      header={
        <TitleBar title="Checkout" trailing={deadline && <CountdownTag expiresAt={deadline} />} />
      }
      footer={!unloadedQuery && <CheckoutFooter checkout={checkout} />}
    >
      {unloadedQuery ? (
        <CheckoutFallback checkout={checkout} />
      ) : (
        <CheckoutContent checkout={checkout} />
      )}
    </Screen>
  );
}
