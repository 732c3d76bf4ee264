import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/Button';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TitleBar } from '../../components/TitleBar';
import { useAccount, useUpdateAccount } from '../../hooks/account/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { nameSchema, phoneSchema } from '../../utils/validation';

const profileSchema = z.object({ name: nameSchema, phone: phoneSchema });

function toProfileValues(user) {
  return { name: user?.name ?? '', phone: user?.phone ?? '' };
}

export function EditProfileScreen() {
  const isOnline = useIsOnline();
  const accountQuery = useAccount();
  const updateMutation = useUpdateAccount();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(profileSchema),
    values: toProfileValues(accountQuery.data),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = formState;

  const saveProfile = handleSubmit((values) =>
    updateMutation.mutate(values, {
      onSuccess: (user) => reset(toProfileValues(user), { keepDirtyValues: false }),
    }),
  );

  const footer = (
    <ScreenFooter caption={!isOnline && 'Saving needs a connection'}>
      <ErrorNotice error={updateMutation.error} />
      {updateMutation.isSuccess && !isDirty && <Notice tone="success" title="Profile saved" />}
      <Button
        label="Save"
        isLoading={updateMutation.isPending}
        isDisabled={!isOnline || !isDirty}
        onPress={saveProfile}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<TitleBar title="Profile" />} footer={accountQuery.data && footer}>
      <QueryView query={accountQuery}>
        {(user) => (
          <ProfileFields
            user={user}
            control={control}
            onSubmitName={() => setFocus('phone')}
            onSubmit={saveProfile}
          />
        )}
      </QueryView>
      <DiscardChangesSheet hasChanges={isDirty} />
    </Screen>
  );
}
