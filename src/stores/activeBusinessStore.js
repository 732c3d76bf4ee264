import { createUserStore } from './createUserStore';

/** Holds the whole business, so that its screens never render without a currency and time zone. */
export const useActiveBusinessStore = createUserStore('active-business', { business: null });

/** @param {import('../api/httpClient').Schemas['Business'] | null} business */
export function setActiveBusiness(business) {
  useActiveBusinessStore.setState({ business });
}
