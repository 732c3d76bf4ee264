import { createUserStore } from './createUserStore';

/** The party that the user last edited. It outlives the screen, and the wait for an offer. */
export const usePartyDraftStore = createUserStore('party-draft', {
  sessionId: null,
  companions: [],
});
