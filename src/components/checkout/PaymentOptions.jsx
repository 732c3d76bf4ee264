import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useProduct } from '../../hooks/wallet/useProducts';
import { SelectedCardRow } from '../cards/SelectedCardRow';
import { RowGroup } from '../RowGroup';
import { ToggleRow } from '../ToggleRow';

import { VoucherRow } from './VoucherRow';

/** The ways to pay that can change a checkout's quote, in the order that they are applied. */
export function PaymentOptions({ checkout }) {
  const { order, quote, wallet, cardPayment, pricing, cardChoice, progress } = checkout;
  const { formatMoney } = useMoneyFormat();
  const product = useProduct(order.productId).data;
  const isDisabled = !useIsOnline() || progress.isOpen;
  const hasAmountToPay = quote.total.amount > 0;
  const isVoucherAccepted = hasAmountToPay && product?.type !== 'voucher';

  return (
    <RowGroup>
      {quote.hasPassChoice && (
        <ToggleRow
          icon="infinity"
          title="Use my pass instead"
          subtitle="Saves your pack credit"
          value={pricing.options.preferPass}
          onChange={pricing.changePreferPass}
          isDisabled={isDisabled}
        />
      )}
      {isVoucherAccepted && <VoucherRow checkout={checkout} isDisabled={isDisabled} />}
      {hasAmountToPay && wallet.creditBalance.amount > 0 && (
        <ToggleRow
          icon="wallet-outline"
          title="Use credit"
          subtitle={`${formatMoney(wallet.creditBalance)} available`}
          value={pricing.options.applyCredit}
          onChange={pricing.changeApplyCredit}
          isDisabled={isDisabled}
        />
      )}
      {cardPayment && (
        <SelectedCardRow
          cardChoice={cardChoice}
          isDeclined={progress.isCardDeclined}
          isDisabled={isDisabled}
        />
      )}
    </RowGroup>
  );
}
