import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '../../hooks/auth/useAuthSession';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

/** Sign out, which asks first, and the way to account deletion. */
export function AccountActions() {
  const navigation = useNavigation();
  const signOutMutation = useSignOut();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        label="Sign out"
        variant="secondary"
        onPress={() => setIsSignOutSheetOpen(true)}
        style={styles.action}
      />
      <Button
        label="Delete account"
        variant="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
        style={styles.action}
      />
      <ConfirmationSheet
        isOpen={isSignOutSheetOpen}
        onClose={() => setIsSignOutSheetOpen(false)}
        title="Sign out?"
        message="Your bookings stay as they are. You’ll need to sign in again to show a check-in code."
        confirmLabel="Sign out"
        confirmVariant="primary"
        cancelLabel="Stay signed in"
        onConfirm={signOutMutation.mutate}
        isLoading={signOutMutation.isPending}
        error={signOutMutation.error}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s, paddingTop: spacing.xs },
  action: { flexGrow: 1, minWidth: 160 },
});
