import { getHome } from '../api/home';
import { useBusinessQuery } from './useApiQuery';

/** Returns the query of Home. It holds every upcoming booking in full, for offline use. */
export function useHome() {
  return useBusinessQuery({ queryKey: ['home'], request: getHome, persistence: 'always' });
}
