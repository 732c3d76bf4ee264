import { useState } from 'react';

import { formatCardExpiry, formatCardLabel } from '../../utils/cards/cards';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { SelectableRow } from '../SelectableRow';
import { Sheet } from '../Sheet';
import { TextLink } from '../TextLink';

import { NewCardForm } from './NewCardForm';

/** Lists the cards of a `useCardChoice`, or opens on the new-card form if there are none. */
export function CardPickerSheet({ cardChoice }) {
  const { card: selectedCard, savedCards, newCardForm, pickCard, closePicker } = cardChoice;
  const cards = selectedCard?.token ? [selectedCard, ...savedCards] : savedCards;
  const hasSavedCards = savedCards.length > 0;
  const [isAddingCard, setIsAddingCard] = useState(!hasSavedCards);

  if (isAddingCard) {
    return (
      <Sheet
        isOpen
        onClose={closePicker}
        title="New card"
        trailing={
          hasSavedCards && <TextLink label="Saved cards" onPress={() => setIsAddingCard(false)} />
        }
      >
        <NewCardForm form={newCardForm} onSubmit={pickCard} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen onClose={closePicker} title="Pay with">
      <RowGroup role="radiogroup" aria-label="Cards">
        {cards.map((card) => (
          <SelectableRow
            key={card.id ?? card.token}
            icon="credit-card-outline"
            tone={card.isExpired ? 'warning' : 'neutral'}
            title={formatCardLabel(card)}
            subtitle={formatCardExpiry(card)}
            isSelected={card.id === selectedCard?.id}
            isDisabled={card.isExpired}
            onPress={() => pickCard(card)}
          />
        ))}
      </RowGroup>
      <Button
        label="Add a new card"
        icon="plus"
        variant="secondary"
        onPress={() => setIsAddingCard(true)}
      />
    </Sheet>
  );
}
