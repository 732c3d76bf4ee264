import { useState } from 'react';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useVoucherCodeForm } from '../../hooks/wallet/useVoucherCodeForm';
import { findPayment } from '../../utils/orders/payments';
import { ListRow } from '../ListRow';

import { VoucherSheet } from './VoucherSheet';

/** Shows the voucher that a checkout uses, or opens the sheet that adds one. */
export function VoucherRow({ checkout, isDisabled }) {
  const { quote, wallet, pricing } = checkout;
  const { formatMoney } = useMoneyFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const codeForm = useVoucherCodeForm();
  const vouchers = wallet.entitlements.filter(
    ({ type, status }) => type === 'voucher' && status === 'active',
  );
  const hasVouchers = vouchers.length > 0;

  async function applyVoucher(code) {
    await pricing.checkVoucherCode(code);
    pricing.changeVoucherCode(code);
    setIsSheetOpen(false);
  }

  if (pricing.options.voucherCode) {
    const payment = findPayment(quote, 'voucher');
    return (
      <ListRow
        icon="gift-outline"
        tone="success"
        title={payment?.entitlementName ?? 'Voucher'}
        subtitle={payment && `${formatMoney(payment.amount)} applied`}
        actionLabel="Remove"
        isDisabled={isDisabled}
        onPress={() => pricing.changeVoucherCode(undefined)}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="gift-outline"
        title="Voucher"
        subtitle={hasVouchers && `${vouchers.length} in your wallet`}
        actionLabel={hasVouchers ? 'Choose' : 'Add code'}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VoucherSheet
          vouchers={vouchers}
          codeForm={codeForm}
          onSubmit={applyVoucher}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
