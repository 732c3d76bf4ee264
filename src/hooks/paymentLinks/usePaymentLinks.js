import { acceptPaymentLink, getPaymentLink } from '../../api/paymentLinks';
import { useUserMutation } from '../useApiMutation';
import { useUserQuery } from '../useApiQuery';

export function usePaymentLink(token) {
  return useUserQuery({
    queryKey: ['paymentLinks', token],
    request: (http) => getPaymentLink(http, token),
  });
}

/** Takes the token, and resolves to the booking whose `orderId` is the companion's own order. */
export function useAcceptPaymentLink() {
  return useUserMutation({ request: acceptPaymentLink });
}
