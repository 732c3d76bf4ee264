import { useState } from 'react';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { joinDetails, toNonBreaking } from '../../utils/text';
import { formatValidity } from '../../utils/wallet/entitlements';
import { describeVoucherError } from '../../utils/wallet/vouchers';
import { FieldError } from '../FieldError';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { VoucherCodeForm } from '../wallet/VoucherCodeForm';

/**
 * Offers the wallet's `vouchers` and the `codeForm` for any other code.
 *
 * @param {object} props
 * @param {(code: string) => Promise<unknown>} props.onSubmit A rejection is shown in the sheet.
 */
export function VoucherSheet({ vouchers, codeForm, onSubmit, onClose }) {
  const { formatMoney } = useMoneyFormat();
  const [walletVoucherError, setWalletVoucherError] = useState(null);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Use a voucher"
      subtitle="Anything left over stays in your wallet."
    >
      <RowGroup>
        {vouchers.map((voucher) => (
          <ListRow
            key={voucher.id}
            icon="gift-outline"
            tone="accent"
            title={voucher.name}
            subtitle={joinDetails(
              formatMoney(voucher.valueLeft),
              toNonBreaking(formatValidity(voucher)),
            )}
            actionLabel="Use"
            onPress={() => onSubmit(voucher.code).catch(setWalletVoucherError)}
          />
        ))}
      </RowGroup>
      {walletVoucherError && <FieldError message={describeVoucherError(walletVoucherError)} />}
      <VoucherCodeForm form={codeForm} submitLabel="Apply voucher" onSubmit={onSubmit} />
    </Sheet>
  );
}
