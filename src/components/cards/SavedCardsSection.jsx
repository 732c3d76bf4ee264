import { useState } from 'react';

import { useSavedCards } from '../../hooks/cards/useCards';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCardExpiry, formatCardLabel } from '../../utils/cards/cards';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeading } from '../SectionHeading';

import { DeleteCardSheet } from './DeleteCardSheet';
import { SavedCardsFallback } from './SavedCardsFallback';

/** The user's saved cards under their own heading, each with a delete button. */
export function SavedCardsSection() {
  const cardsQuery = useSavedCards();
  const isOnline = useIsOnline();
  const [cardToDelete, setCardToDelete] = useState(null);
  const cards = cardsQuery.data;

  return (
    <>
      <SectionHeading title="Saved cards" />
      {!cards && <SavedCardsFallback query={cardsQuery} />}
      <RowGroup>
        {cards?.length === 0 && (
          <ListRow
            icon="credit-card-outline"
            title="No saved cards"
            subtitle="Choose “Save this card” when you pay."
          />
        )}
        {cards?.map((card) => (
          <ListRow
            key={card.id}
            icon="credit-card-outline"
            tone={card.isExpired ? 'warning' : 'neutral'}
            title={formatCardLabel(card)}
            subtitle={formatCardExpiry(card)}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={`Delete ${formatCardLabel(card)}`}
                isDisabled={!isOnline}
                onPress={() => setCardToDelete(card)}
              />
            }
          />
        ))}
      </RowGroup>
      {cardToDelete && (
        <DeleteCardSheet card={cardToDelete} onClose={() => setCardToDelete(null)} />
      )}
    </>
  );
}
