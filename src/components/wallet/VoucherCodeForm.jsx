import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { describeVoucherError, voucherCodeFormSchema } from '../../utils/wallet/vouchers';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { OfflineNotice } from '../OfflineNotice';

/**
 * A voucher code field with its submit button.
 *
 * @param {object} props
 * @param {(code: string) => Promise<unknown>} props.onSubmit A rejection is shown under the field.
 */
export function VoucherCodeForm({ submitLabel, onSubmit }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(voucherCodeFormSchema),
    defaultValues: { code: '' },
  });

  async function submitCode({ code }) {
    try {
      await onSubmit(code);
    } catch (error) {
      setError('code', { message: describeVoucherError(error) });
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Voucher code"
        icon="gift-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={handleSubmit(submitCode)}
      />
      <OfflineNotice message="Vouchers need a connection." />
      <Button
        label={submitLabel}
        isLoading={formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit(submitCode)}
      />
    </>
  );
}
