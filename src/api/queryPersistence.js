import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

/** Increase this when stored responses no longer fit the screens; the stored cache is discarded. */
const CACHE_VERSION = '1';

const STORAGE_KEY = 'passfold.query-cache';

/** Android cannot read a stored value of more than 2 MB. */
const MAX_RECENT_JSON_LENGTH = 750_000;

/** Returns the options of `PersistQueryClientProvider`. A query opts in with `meta.persistence`. */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    // A check-in code must outlive the furthest booking.
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.persistence) && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function deletePersistedQueries() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

function serializeCache(persistedClient) {
  const { queries } = persistedClient.clientState;
  const storedQueries = [
    ...queries.filter(({ meta }) => meta.persistence === 'always'),
    ...selectNewestWithinLimit(queries.filter(({ meta }) => meta.persistence === 'recent')),
  ];
  return JSON.stringify({
    ...persistedClient,
    clientState: { mutations: [], queries: storedQueries.map(removeFailure) },
  });
}

function selectNewestWithinLimit(queries) {
  let jsonLength = 0;
  return queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      jsonLength += JSON.stringify(query).length;
      return jsonLength <= MAX_RECENT_JSON_LENGTH;
    });
}

/** A failed refetch keeps the earlier data, which is stored without the error. */
function removeFailure(query) {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}
