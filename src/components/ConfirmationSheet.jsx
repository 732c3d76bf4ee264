import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/**
 * A `Sheet` that asks before an action. `children` show its consequences, and a failed action's
 * `error` appears above the buttons.
 */
export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Not now',
  onConfirm,
  isLoading = false,
  isDisabled = false,
  error,
  children,
}) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={message}>
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose()} />
    </Sheet>
  );
}
