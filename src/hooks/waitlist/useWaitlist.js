import { useNavigation } from '@react-navigation/native';

import {
  claimWaitlistOffer,
  getWaitlistEntry,
  joinWaitlist,
  leaveWaitlist,
} from '../../api/waitlist';
import { getCheckoutParams } from '../../utils/checkout/checkoutParams';
import { getBookingQueryKey } from '../bookings/useBookings';
import { useCachedHomeState } from '../home/useHome';
import { useBusinessMutation } from '../useApiMutation';
import { useBusinessQuery } from '../useApiQuery';
import { useFocusedCallback } from '../useFocusedCallback';

function getEntryQueryKey(entryId) {
  return ['waitlist', 'detail', entryId];
}

/** The query starts from Home's copy of the entry, so that it opens offline too. */
export function useWaitlistEntry(entryId) {
  const homeState = useCachedHomeState();

  return useBusinessQuery({
    queryKey: getEntryQueryKey(entryId),
    request: (http) => getWaitlistEntry(http, entryId),
    initialData: () => homeState?.data?.waitlistEntries.find((entry) => entry.id === entryId),
    initialDataUpdatedAt: homeState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

export function useJoinWaitlist() {
  const navigation = useNavigation();

  return useBusinessMutation({
    request: joinWaitlist,
    getResultQueryKey: (entry) => getEntryQueryKey(entry.id),
    onSuccess: useFocusedCallback(({ id }) => navigation.navigate('Waitlist', { entryId: id })),
  });
}

export function useLeaveWaitlist(entry) {
  return useBusinessMutation({
    request: async (http) => {
      await leaveWaitlist(http, entry.id);
      return { ...entry, status: 'left', position: 0 };
    },
    getResultQueryKey: () => getEntryQueryKey(entry.id),
  });
}

/** Checkout replaces the Waitlist screen, because a claimed offer cannot be returned to. */
export function useClaimWaitlistOffer(entryId) {
  const navigation = useNavigation();

  return useBusinessMutation({
    request: (http, { companions }) => claimWaitlistOffer(http, entryId, companions),
    getResultQueryKey: getBookingQueryKey,
    onSuccess: useFocusedCallback((hold) =>
      navigation.replace('Checkout', getCheckoutParams(hold)),
    ),
  });
}
