import {
  approveChargeRequest,
  declineChargeRequest,
  getChargeRequest,
  listChargeRequests,
} from '../../api/chargeRequests';
import { useCachedHomeState } from '../home/useHome';
import { useBusinessMutation } from '../useApiMutation';
import { useBusinessPagedQuery, useBusinessQuery } from '../useApiQuery';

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
export function useChargeRequest(chargeRequestId) {
  const homeState = useCachedHomeState();

  return useBusinessQuery({
    queryKey: getChargeRequestQueryKey({ id: chargeRequestId }),
    request: (http) => getChargeRequest(http, chargeRequestId),
    initialData: () => homeState?.data?.chargeRequests.find(({ id }) => id === chargeRequestId),
    initialDataUpdatedAt: () => homeState?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Takes the card fields, which are empty for a charge against credit. */
export function useApproveChargeRequest(chargeRequestId) {
  return useBusinessMutation({
    request: (http, cardFields) => approveChargeRequest(http, chargeRequestId, cardFields),
    getResultQueryKey: getChargeRequestQueryKey,
  });
}

export function useDeclineChargeRequest(chargeRequestId) {
  return useBusinessMutation({
    request: (http) => declineChargeRequest(http, chargeRequestId),
    getResultQueryKey: getChargeRequestQueryKey,
  });
}
