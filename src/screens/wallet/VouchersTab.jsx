import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { EntitlementList } from '../../components/wallet/EntitlementList';
import { OpenProductsButton } from '../../components/wallet/OpenProductsButton';
import { VoucherCodeForm } from '../../components/wallet/VoucherCodeForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useVoucherCodeForm } from '../../hooks/wallet/useVoucherCodeForm';
import { useAddVoucher } from '../../hooks/wallet/useWallet';

/** The Wallet's vouchers, with the sheet that adds one by its code. */
export function VouchersTab({ navigation }) {
  const isOnline = useIsOnline();
  const addMutation = useAddVoucher();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const codeForm = useVoucherCodeForm();

  // A tab stays mounted, so its confirmation would otherwise show on every later visit.
  useEffect(
    () => navigation.addListener('blur', addMutation.reset),
    [navigation, addMutation.reset],
  );

  async function addVoucher(code) {
    await addMutation.mutateAsync(code);
    setIsSheetOpen(false);
  }

  const actions = (
    <>
      <Button
        label="Add a voucher code"
        icon="gift-outline"
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <OpenProductsButton label="Buy a gift voucher" firstType="voucher" />
    </>
  );

  return (
    <>
      <EntitlementList
        types={['voucher']}
        header={
          addMutation.isSuccess && (
            <Notice
              tone="success"
              title="Voucher added"
              message="Choose it at checkout to spend it."
            />
          )
        }
        actions={actions}
        empty={
          <>
            <EmptyView
              icon="gift-outline"
              title="No vouchers yet"
              message="Add one that you’ve been given, or buy one for a friend."
            />
            {actions}
          </>
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add a voucher"
        subtitle="It stays in your wallet until you spend it."
      >
        <VoucherCodeForm form={codeForm} submitLabel="Add to wallet" onSubmit={addVoucher} />
      </Sheet>
    </>
  );
}
