import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

/** While `hasChanges`, asks before the user leaves the screen by any route. */
export function DiscardChangesSheet({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
