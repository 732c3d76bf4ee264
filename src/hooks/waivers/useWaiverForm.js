import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import {
  convertInputsToAnswers,
  createInitialInputs,
  createWaiverFormSchema,
} from '../../utils/waivers/waiverAnswers';

import { useSignWaiver } from './useWaivers';

/** Holds the answers and the signature for one version of a `waiver`, and submits them. */
export function useWaiverForm(waiver, { prefill, onSigned }) {
  const signMutation = useSignWaiver(waiver.id);
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createWaiverFormSchema(waiver.fields)),
    defaultValues: {
      inputs: createInitialInputs(waiver.fields, prefill),
      signature: { mode: 'drawn', content: '' },
    },
  });
  const { dirtyFields } = formState;
  const isEdited = Boolean(
    prefill?.isDraft || dirtyFields.inputs?.some(Boolean) || dirtyFields.signature?.content,
  );

  // An effect runs after the render in which `hasUnsavedInput` is false, so `onSigned` can navigate.
  const notifySigned = useEffectEvent(onSigned);
  useEffect(() => {
    if (signMutation.isSuccess) {
      notifySigned();
    }
  }, [signMutation.isSuccess]);

  function signValidForm({ inputs, signature }) {
    signMutation.mutate({
      version: waiver.version,
      answers: convertInputsToAnswers(waiver.fields, inputs),
      signature,
    });
  }

  return {
    control,
    error: signMutation.error,
    isSubmitting: signMutation.isPending,
    hasUnsavedInput: isEdited && !signMutation.isSuccess,
    getInputs: () => getValues('inputs'),
    submitForm: (onInvalid) => handleSubmit(signValidForm, onInvalid)(),
  };
}
