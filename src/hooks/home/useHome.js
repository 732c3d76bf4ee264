import { getHome } from '../../api/home';
import { removeEndedItems } from '../../utils/home/homeItems';
import { useBusinessCache } from '../useApiCache';
import { useBusinessQuery } from '../useApiQuery';
import { useServerTime } from '../useServerTime';

export const HOME_QUERY = { queryKey: ['home'], request: getHome, persistence: 'always' };

/** Returns the query of Home. It holds every upcoming booking in full, for offline use. */
export function useHome() {
  const now = useServerTime();

  return useBusinessQuery({ ...HOME_QUERY, select: (home) => removeEndedItems(home, now) });
}

/** Returns the cached state of Home's query, if it has one, without subscribing or fetching. */
export function useCachedHomeState() {
  return useBusinessCache().getState(HOME_QUERY.queryKey);
}
