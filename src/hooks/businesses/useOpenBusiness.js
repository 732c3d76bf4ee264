import { setActiveBusiness } from '../../stores/activeBusinessStore';
import { requestNavigation } from '../../stores/navigationStore';
import { useActiveBusinessId } from '../useActiveBusiness';

/**
 * Returns a function that activates `business` and shows `route`, or Home without one. The history
 * is kept only for a route within the business that is already active.
 */
export function useOpenBusiness() {
  const activeBusinessId = useActiveBusinessId();

  return function openBusiness(business, route) {
    setActiveBusiness(business);
    requestNavigation({ route, shouldReset: !route || business.id !== activeBusinessId });
  };
}
