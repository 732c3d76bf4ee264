import { useState } from 'react';

import { useLeaveWaitlist } from '../../hooks/waitlist/useWaitlist';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

const CONSEQUENCES_BY_STATUS = {
  waiting: 'You give up your position. Joining again puts you at the back.',
  offered: 'Your offer goes to the next person.',
};

export function LeaveWaitlistButton({ entry, isDisabled }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveMutation = useLeaveWaitlist(entry);

  return (
    <>
      <Button
        label="Leave waitlist"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Leave the waitlist?"
        message={CONSEQUENCES_BY_STATUS[entry.status]}
        confirmLabel="Leave"
        cancelLabel="Stay on it"
        onConfirm={leaveMutation.mutate}
        isLoading={leaveMutation.isPending}
        error={leaveMutation.error}
      />
    </>
  );
}
