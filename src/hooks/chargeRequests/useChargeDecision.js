import { toCardFields } from '../../utils/cards/cards';
import { useCardChoice } from '../cards/useCardChoice';
import { usePaymentProgress } from '../checkout/usePaymentProgress';
import { useOrder } from '../orders/useOrders';
import { useWallet } from '../wallet/useWallet';

import {
  useApproveChargeRequest,
  useChargeRequest,
  useDeclineChargeRequest,
} from './useChargeRequests';

/** Loads a charge request with the credit or cards that would pay it, and approves or declines it. */
export function useChargeDecision(chargeRequestId) {
  const query = useChargeRequest(chargeRequestId);
  const approveMutation = useApproveChargeRequest(chargeRequestId);
  const declineMutation = useDeclineChargeRequest(chargeRequestId);

  const chargeRequest = query.data;
  const orderQuery = useOrder(chargeRequest?.orderId);
  const progress = usePaymentProgress({
    order: orderQuery.data,
    mutation: approveMutation,
    // The first approval creates the order. Until it exists, the request shows that none was made.
    lastReadAt: (chargeRequest?.orderId ? orderQuery : query).dataUpdatedAt,
  });
  const cardChoice = useCardChoice({ onChange: progress.dismissFailure });
  const walletQuery = useWallet();
  const isCardCharge = chargeRequest?.method === 'card';
  const queries = [query, ...(isCardCharge ? cardChoice.queries : [walletQuery])];

  return {
    /** The first query that has no data yet. */
    unloadedQuery: queries.find(({ data }) => data === undefined),
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
    chargeRequest,
    updatedAt: query.dataUpdatedAt,
    order: orderQuery.data,
    /** Only for a charge against credit. */
    creditBalance: isCardCharge ? undefined : walletQuery.data?.creditBalance,
    /** Only for a charge to a card. */
    cardChoice: isCardCharge ? cardChoice : undefined,
    progress,
    hasSubmittedApproval: !approveMutation.isIdle,
    submitApproval: () => approveMutation.mutate(isCardCharge ? toCardFields(cardChoice.card) : {}),
    declineMutation,
  };
}
