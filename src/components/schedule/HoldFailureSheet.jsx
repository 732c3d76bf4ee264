import { describeError } from '../../utils/errorMessages';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { RowGroup } from '../RowGroup';
import { SessionSummary } from '../SessionSummary';

const HTTP_CONFLICT = 409;

/** Says why Book on a schedule row failed. A conflict leads to the session, any other error retries. */
export function HoldFailureSheet({ session, error, onOpen, onRetry, onClose }) {
  const isConflict = error.status === HTTP_CONFLICT;

  return (
    <ConfirmationSheet
      isOpen
      {...describeError(error)}
      confirmLabel={isConflict ? 'See your options' : 'Try again'}
      confirmVariant="primary"
      cancelLabel="Back to the schedule"
      onConfirm={isConflict ? () => onOpen(session) : onRetry}
      onClose={onClose}
    >
      <RowGroup>
        <SessionSummary session={session} />
      </RowGroup>
    </ConfirmationSheet>
  );
}
