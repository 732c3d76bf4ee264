import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { useUpdateAccount } from '../../hooks/account/useAccount';
import { nameSchema } from '../../utils/validation';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';

const resolver = zodResolver(z.object({ name: nameSchema }));

/** Asks a new user for their name and saves it to the account. See `useNamePrompt`. */
export function NamePromptSheet({ isOpen, onClose, onSaved }) {
  const updateMutation = useUpdateAccount();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
  const submitName = handleSubmit((values) =>
    updateMutation.mutate(values, { onSuccess: onSaved }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="What’s your name?"
      subtitle="So that the front desk knows who to expect."
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={updateMutation.error} />
      <Button label="Continue" isLoading={updateMutation.isPending} onPress={submitName} />
    </Sheet>
  );
}
