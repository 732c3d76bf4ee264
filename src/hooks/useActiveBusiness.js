import { useActiveBusinessStore } from '../stores/activeBusinessStore';

/**
 * @returns {import('../api/httpClient').Schemas['Business'] | null} Never null on a tab or a
 *   business screen.
 */
export function useActiveBusiness() {
  return useActiveBusinessStore((state) => state.business);
}

/** Renders again only when another business becomes active. */
export function useActiveBusinessId() {
  return useActiveBusinessStore((state) => state.business?.id);
}
