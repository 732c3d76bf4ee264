import {
  createCardToken,
  deleteSavedCard,
  getPaymentConfig,
  listSavedCards,
} from '../../api/cards';
import { findCardBrand } from '../../utils/cards/cardForm';
import { useAnonymousMutation, useUserMutation } from '../useApiMutation';
import { selectItems, useUserQuery } from '../useApiQuery';

/** Lists the user's saved cards, the preselected one first. */
export function useSavedCards() {
  return useUserQuery({ queryKey: ['cards'], request: listSavedCards, select: selectItems });
}

export function useDeleteSavedCard() {
  return useUserMutation({ request: deleteSavedCard });
}

export function usePaymentConfig() {
  return useUserQuery({ queryKey: ['paymentConfig'], request: getPaymentConfig });
}

/** Exchanges the new-card form's values for a card that has a `token` and no number or CVC. */
export function useTokenizeCard() {
  const { data: paymentConfig } = usePaymentConfig();

  return useAnonymousMutation({
    request: async (http, cardDetails) => {
      const { number, expMonth, expYear, saveCard } = cardDetails;
      const { token } = await createCardToken(http, paymentConfig.cardTokenUrl, cardDetails);
      return {
        token,
        brand: findCardBrand(number),
        last4: number.slice(-4),
        expMonth,
        expYear,
        saveCard,
      };
    },
  });
}
