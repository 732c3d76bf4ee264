import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { isBeforeCancelCutoff } from '../../utils/bookings/bookingRules';
import { formatDeadline } from '../../utils/dateTime';
import { ScreenFooter } from '../ScreenFooter';

import { PayButton } from './PayButton';

function describeTerms(booking, now) {
  if (!booking) {
    return 'One payment. Nothing renews.';
  }
  return isBeforeCancelCutoff(booking, now)
    ? `Free to cancel until ${formatDeadline(booking.cancelCutoffAt, now)}`
    : 'Free cancellation has ended, so there’s no refund';
}

function findDisabledReason({ cardPayment, cardChoice }, isOnline) {
  if (!isOnline) {
    return 'Paying needs a connection';
  }
  return cardPayment && !cardChoice.hasGateway
    ? 'Only a pack, pass, voucher or credit can pay here'
    : null;
}

export function CheckoutFooter({ checkout }) {
  const { booking, cardPayment, pricing, cardChoice, progress, submitPayment } = checkout;
  const { formatMoney } = useMoneyFormat();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const confirmLabel = booking ? 'Confirm booking' : 'Confirm purchase';

  return (
    <ScreenFooter caption={findDisabledReason(checkout, isOnline) ?? describeTerms(booking, now)}>
      <PayButton
        label={cardPayment ? `Pay ${formatMoney(cardPayment.amount)}` : confirmLabel}
        icon={cardPayment ? 'lock-outline' : 'check'}
        progress={progress}
        cardChoice={cardPayment && cardChoice}
        isDisabled={pricing.query.isFetching}
        onPress={submitPayment}
      />
    </ScreenFooter>
  );
}
