import { keepPreviousData } from '@tanstack/react-query';

import {
  linkBusiness,
  listBusinesses,
  listUpcomingBookings,
  searchBusinesses,
  unlinkBusiness,
} from '../../api/businesses';
import { useUserMutation } from '../useApiMutation';
import { selectItems, useUserQuery } from '../useApiQuery';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the query of the businesses that the user is linked to. */
export function useBusinesses() {
  return useUserQuery({
    queryKey: ['businesses'],
    request: listBusinesses,
    select: selectItems,
    persistence: 'always',
  });
}

/** Returns the query of the businesses whose name or town matches `searchText`. */
export function useBusinessSearch(searchText) {
  const debouncedText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);

  return useUserQuery({
    queryKey: ['businesses', 'search', debouncedText],
    request: (http) => searchBusinesses(http, debouncedText),
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}

/** Returns the query of the user's upcoming bookings at all businesses, soonest first. */
export function useUpcomingBookings() {
  return useUserQuery({
    queryKey: ['upcomingBookings'],
    request: listUpcomingBookings,
    select: selectItems,
    persistence: 'always',
  });
}

/** Returns the mutation that links the user to the business with the given id. */
export function useLinkBusiness() {
  return useUserMutation({ request: linkBusiness });
}

/** Returns the mutation that hides the business with the given id and keeps its wallet. */
export function useUnlinkBusiness() {
  return useUserMutation({ request: unlinkBusiness });
}
