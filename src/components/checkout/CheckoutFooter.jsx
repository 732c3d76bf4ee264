import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServerTime } from '../../hooks/useServerTime';
import { isBeforeCancelCutoff } from '../../utils/bookings/bookingRules';
import { formatDayTime } from '../../utils/dateTime';
import { ScreenFooter } from '../ScreenFooter';

import { PayButton } from './PayButton';

function describeTerms(booking, now) {
  if (!booking) {
    return 'One payment. Nothing renews.';
  }
  return isBeforeCancelCutoff(booking, now)
    ? `Free to cancel until ${formatDayTime(booking.cancelCutoffAt)}`
    : 'Free cancellation has ended, so there’s no refund';
}

export function CheckoutFooter({ checkout }) {
  const { booking, cardPayment, pricing, cardChoice, progress, submitPayment } = checkout;
  const { formatMoney } = useMoneyFormat();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const confirmLabel = booking ? 'Confirm booking' : 'Confirm purchase';

  return (
    <ScreenFooter caption={isOnline ? describeTerms(booking, now) : 'Paying needs a connection'}>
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
