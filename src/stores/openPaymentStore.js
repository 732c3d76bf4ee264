import { createUserStore } from './createUserStore';

/** By business id, the route of the screen that waits for a payment's result. */
const useOpenPaymentStore = createUserStore('open-payment', {});

export function getOpenPaymentRoute(businessId) {
  return useOpenPaymentStore.getState()[businessId];
}

/** @param {?{name: string, params: object}} route */
export function setOpenPaymentRoute(businessId, route) {
  useOpenPaymentStore.setState({ [businessId]: route });
}
