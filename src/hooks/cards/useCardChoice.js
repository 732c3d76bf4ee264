import { useState } from 'react';

import { usePaymentConfig, useSavedCards } from './useCards';

/**
 * Holds the card that a screen pays with, and whether its picker is open. A new card exists only
 * here, as a token, until the screen closes.
 *
 * @param {{onChange: () => void}} options `onChange` is called when the user picks a card.
 */
export function useCardChoice({ onChange }) {
  const configQuery = usePaymentConfig();
  const cardsQuery = useSavedCards();
  const [pickedCard, setPickedCard] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const savedCards = cardsQuery.data ?? [];

  function pickCard(card) {
    setPickedCard(card);
    setIsPickerOpen(false);
    onChange();
  }

  return {
    queries: [configQuery, cardsQuery],
    hasGateway: Boolean(configQuery.data?.cardTokenUrl),
    savedCards,
    card: pickedCard ?? savedCards.find(({ isExpired }) => !isExpired),
    pickCard,
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
  };
}
