import { createUserStore } from './createUserStore';

/** Whether a pass is used ahead of a pack, by business id. */
export const usePassPreferenceStore = createUserStore('pass-preference', {});

export function setPassPreference(businessId, preferPass) {
  usePassPreferenceStore.setState({ [businessId]: preferPass });
}
