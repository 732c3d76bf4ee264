import { createUserStore } from './createUserStore';

/** `route` is the screen that waits for a payment's result. It outlives a killed app. */
const useOpenPaymentStore = createUserStore('open-payment', { route: null });

export function getOpenPaymentRoute() {
  return useOpenPaymentStore.getState().route;
}

/** @param {?{name: string, params: object}} route */
export function setOpenPaymentRoute(route) {
  useOpenPaymentStore.setState({ route });
}
