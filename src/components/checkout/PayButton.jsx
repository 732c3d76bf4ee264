import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';

/**
 * Submits a payment, or opens the card picker while the payment lacks a usable card.
 *
 * @param {object} props
 * @param {object} props.progress From `usePaymentProgress`.
 * @param {object} [props.cardChoice] From `useCardChoice`. Omit it when no card is charged.
 */
export function PayButton({ label, icon, progress, cardChoice, isDisabled, onPress, style }) {
  const isOnline = useIsOnline();
  const isGatewayMissing = cardChoice?.hasGateway === false;
  const buttonProps = { icon, style, isDisabled: isDisabled || !isOnline || isGatewayMissing };

  if (progress.isOpen) {
    return (
      <Button
        {...buttonProps}
        label={progress.phase === 'checking' ? 'Checking payment' : label}
        isLoading
      />
    );
  }
  if (cardChoice?.hasGateway && (progress.isCardDeclined || !cardChoice.card)) {
    const pickerLabel = progress.isCardDeclined ? 'Try another card' : 'Add a card';
    return <Button {...buttonProps} label={pickerLabel} onPress={cardChoice.openPicker} />;
  }
  return <Button {...buttonProps} label={label} onPress={onPress} />;
}
