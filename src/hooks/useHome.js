import { useBusinessQuery } from './useApiQuery';
import { getHome } from '../api/home';

export const HOME_QUERY = { queryKey: ['home'], request: getHome, persistence: 'always' };

/** Returns the query of Home. It holds every upcoming booking in full, for offline use. */
export function useHome() {
  return useBusinessQuery(HOME_QUERY);
}
