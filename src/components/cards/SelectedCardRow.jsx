import { formatCardExpiry, formatCardLabel } from '../../utils/cards/cards';
import { ListRow } from '../ListRow';

import { CardPickerSheet } from './CardPickerSheet';

/** The row that shows the card of a `useCardChoice`, with the picker that it opens. */
export function SelectedCardRow({ cardChoice, isDeclined, isDisabled }) {
  const { card, hasGateway, isPickerOpen, openPicker } = cardChoice;

  if (!hasGateway) {
    return (
      <ListRow
        icon="credit-card-off-outline"
        tone="warning"
        title="Card payments aren’t available"
        subtitle="Ask the front desk how to pay."
      />
    );
  }
  return (
    <>
      <ListRow
        icon="credit-card-outline"
        tone={card && isDeclined ? 'error' : 'neutral'}
        title={card ? formatCardLabel(card) : 'Card'}
        subtitle={card ? formatCardExpiry(card) : 'Debit or credit'}
        actionLabel={card ? 'Change' : 'Add'}
        isDisabled={isDisabled}
        onPress={openPicker}
      />
      {isPickerOpen && <CardPickerSheet cardChoice={cardChoice} />}
    </>
  );
}
