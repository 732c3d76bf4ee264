import { useEffect } from 'react';

import { setActiveBusiness, useActiveBusinessStore } from '../../stores/activeBusinessStore';

import { useBusinesses } from './useBusinesses';

/** Updates the active business from each new business list, and drops it once it is unlinked. */
export function useActiveBusinessSync() {
  // A list restored from storage can be older than the active business.
  const { data: businesses, isFetchedAfterMount, isSuccess, fetchStatus } = useBusinesses();
  const isCurrent = isFetchedAfterMount && isSuccess && fetchStatus === 'idle';

  useEffect(() => {
    const { business } = useActiveBusinessStore.getState();
    if (business && isCurrent) {
      setActiveBusiness(businesses.find(({ id }) => id === business.id) ?? null);
    }
  }, [businesses, isCurrent]);
}
