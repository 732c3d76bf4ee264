import { useState } from 'react';

import { BusinessDeletionPreview } from '../../components/account/BusinessDeletionPreview';
import { ErasedDataList } from '../../components/account/ErasedDataList';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { TitleBar } from '../../components/TitleBar';
import { useAccountDeletionPreview, useDeleteAccount } from '../../hooks/account/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';

export function DeleteAccountScreen() {
  const isOnline = useIsOnline();
  const previewQuery = useAccountDeletionPreview();
  const deleteMutation = useDeleteAccount();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function openConfirmation() {
    deleteMutation.reset();
    setIsConfirmationOpen(true);
  }

  const footer = (
    <ScreenFooter caption={!isOnline && 'Deleting your account needs a connection'}>
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={!isOnline || !previewQuery.isSuccess}
        onPress={openConfirmation}
      />
    </ScreenFooter>
  );

  return (
    <Screen
      header={<TitleBar title="Delete account" />}
      footer={footer}
      onRefresh={previewQuery.refetch}
    >
      <QueryView query={previewQuery}>
        {({ businesses, savedCardCount }) => (
          <>
            <Notice
              tone="error"
              icon="alert-outline"
              title="This can’t be undone"
              message="It closes your account at every place."
            />
            {businesses.map((preview) => (
              <BusinessDeletionPreview key={preview.business.id} {...preview} />
            ))}
            <ErasedDataList savedCardCount={savedCardCount} />
          </>
        )}
      </QueryView>
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title="Delete your account?"
        message="If you sign in again with this email, you’ll start with an empty account."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        onConfirm={deleteMutation.mutate}
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error}
      />
    </Screen>
  );
}
