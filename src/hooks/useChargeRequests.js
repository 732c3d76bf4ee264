import { useBusinessCache } from './useApiCache';
import { useBusinessMutation } from './useApiMutation';
import { useBusinessPagedQuery, useBusinessQuery } from './useApiQuery';
import { useCardChoice } from './useCardChoice';
import { useOrder } from './useOrders';
import { usePaymentProgress } from './usePaymentProgress';
import { useWallet } from './useWallet';
import {
  approveChargeRequest,
  declineChargeRequest,
  getChargeRequest,
  listChargeRequests,
} from '../api/chargeRequests';
import { toCardFields } from '../utils/cards';

function getChargeRequestQueryKey({ id }) {
  return ['chargeRequests', 'detail', id];
}

/** Lists the charge requests of every status, newest first. */
export function useChargeRequests() {
  return useBusinessPagedQuery({
    queryKey: ['chargeRequests', 'list'],
    request: listChargeRequests,
  });
}

/** Starts from Home's copy of a pending request, so that it opens at once, and offline. */
function useChargeRequest(chargeRequestId) {
  const cache = useBusinessCache();

  return useBusinessQuery({
    queryKey: getChargeRequestQueryKey({ id: chargeRequestId }),
    request: (http) => getChargeRequest(http, chargeRequestId),
    initialData: () =>
      cache.getData(['home'])?.chargeRequests.find(({ id }) => id === chargeRequestId),
    initialDataUpdatedAt: () => cache.getState(['home'])?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Loads a charge request with the credit or cards that would pay it, and approves or declines it. */
export function useChargeDecision(chargeRequestId) {
  const query = useChargeRequest(chargeRequestId);
  const approval = useBusinessMutation({
    request: (http, cardFields) => approveChargeRequest(http, chargeRequestId, cardFields),
    getResultQueryKey: getChargeRequestQueryKey,
  });
  const declineMutation = useBusinessMutation({
    request: (http) => declineChargeRequest(http, chargeRequestId),
    getResultQueryKey: getChargeRequestQueryKey,
  });

  const chargeRequest = query.data;
  const orderQuery = useOrder(chargeRequest?.orderId);
  const progress = usePaymentProgress({
    order: orderQuery.data,
    mutation: approval,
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
    hasSubmittedApproval: !approval.isIdle,
    submitApproval: () => approval.mutate(isCardCharge ? toCardFields(cardChoice.card) : {}),
    declineMutation,
  };
}
