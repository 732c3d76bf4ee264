import { create } from 'zustand';

/**
 * @typedef {object} NavigationRequest
 * @property {{name: string, params?: object}} [route] The screen to show.
 * @property {boolean} [shouldReset] Replaces the history with Home, below `route`.
 */

/** `request` waits here until its screen exists: after sign-in, or after a change of business. */
export const useNavigationStore = create(() => ({ request: null }));

/** @param {NavigationRequest} request */
export function requestNavigation(request) {
  useNavigationStore.setState({ request });
}

export function clearNavigationRequest() {
  useNavigationStore.setState({ request: null });
}
