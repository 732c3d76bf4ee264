import { useFormState } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { describeVoucherError } from '../../utils/wallet/vouchers';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { OfflineNotice } from '../OfflineNotice';

/**
 * A voucher code field with its submit button. `form` comes from `useVoucherCodeForm`.
 *
 * @param {object} props
 * @param {(code: string) => Promise<unknown>} props.onSubmit A rejection is shown under the field.
 */
export function VoucherCodeForm({ form, submitLabel, onSubmit }) {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset, setError } = form;
  const { isSubmitting } = useFormState({ control });

  async function submitCode({ code }) {
    try {
      await onSubmit(code);
      reset();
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
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit(submitCode)}
      />
    </>
  );
}
