import { useOpenBusiness } from '../../hooks/businesses/useOpenBusiness';
import { useAcceptPaymentLink } from '../../hooks/paymentLinks/usePaymentLinks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getCheckoutParams } from '../../utils/checkout/checkoutParams';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { ScreenFooter } from '../ScreenFooter';

export function PaymentLinkFooter({ token, business }) {
  const isOnline = useIsOnline();
  const openBusiness = useOpenBusiness();
  const acceptMutation = useAcceptPaymentLink();

  function openCheckout(booking) {
    openBusiness(business, { name: 'Checkout', params: getCheckoutParams(booking) });
  }

  return (
    <ScreenFooter
      caption={isOnline ? 'You’ll see the total before you pay' : 'Paying needs a connection'}
    >
      <ErrorNotice error={acceptMutation.error} />
      <Button
        label="Continue to checkout"
        isLoading={acceptMutation.isPending}
        isDisabled={!isOnline}
        onPress={() => acceptMutation.mutate(token, { onSuccess: openCheckout })}
      />
    </ScreenFooter>
  );
}
