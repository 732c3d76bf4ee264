import { usePartyDraftStore } from '../../stores/partyDraftStore';

/** Returns `[companions, setCompanions]` for a party of at most `maxPartySize`, booker included. */
export function usePartyDraft(sessionId, maxPartySize) {
  const draft = usePartyDraftStore();
  const companions = draft.sessionId === sessionId ? draft.companions : [];

  function setCompanions(nextCompanions) {
    usePartyDraftStore.setState({ sessionId, companions: nextCompanions });
  }

  return [companions.slice(0, maxPartySize - 1), setCompanions];
}
