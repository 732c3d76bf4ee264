import { keepPreviousData } from '@tanstack/react-query';

import { selectItems, useUserQuery } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { searchBusinesses } from '../api/businesses';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the query of the businesses whose name or town matches `searchText`. */
export function useBusinessSearch(searchText) {
  const debouncedText = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS);

  return useUserQuery({
    queryKey: ['businesses', 'search', debouncedText],
    request: (http) => searchBusinesses(http, debouncedText),
    select: selectItems,
    placeholderData: keepPreviousData,
  });
}
