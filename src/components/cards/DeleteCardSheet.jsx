import { useDeleteSavedCard } from '../../hooks/cards/useCards';
import { formatCardLabel } from '../../utils/cards/cards';
import { ConfirmationSheet } from '../ConfirmationSheet';

export function DeleteCardSheet({ card, onClose }) {
  const deleteMutation = useDeleteSavedCard();

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={`Delete ${formatCardLabel(card)}?`}
      message="You can add it again when you pay. Refunds still go back to it."
      confirmLabel="Delete card"
      cancelLabel="Keep it"
      onConfirm={() => deleteMutation.mutate(card.id, { onSuccess: onClose })}
      isLoading={deleteMutation.isPending}
      error={deleteMutation.error}
    />
  );
}
