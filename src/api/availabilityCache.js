/** @import { Schemas } from './httpClient' */

/**
 * Writes an `availability` event into each cached copy of its session. Every other session keeps
 * its identity, so one row renders again.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {unknown[]} queryKey The prefix of the queries whose data is a Session or a SessionList.
 * @param {Schemas['LiveEvent']} event
 */
export function applyAvailabilityEvent(queryClient, queryKey, event) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const updateQuery = () => updateQueryData(queryClient, query, event);
    if (query.state.fetchStatus === 'fetching') {
      // The response in flight may predate the event.
      query.promise.then(updateQuery, updateQuery);
    } else {
      updateQuery();
    }
  }
}

function updateQueryData(queryClient, { queryKey, state }, event) {
  const { sessionId, revision, remainingCapacity, bookedCount } = event;
  const { data, dataUpdatedAt, isInvalidated } = state;
  const isOutdated = (session) => session?.id === sessionId && session.revision < revision;
  const updateSession = (session) =>
    isOutdated(session) ? { ...session, revision, remainingCapacity, bookedCount } : session;

  // A write would mark an invalidated query as fresh, and so cancel its refetch.
  if (!isInvalidated && (data?.items ?? [data]).some(isOutdated)) {
    queryClient.setQueryData(
      queryKey,
      data.items ? { ...data, items: data.items.map(updateSession) } : updateSession(data),
      { updatedAt: dataUpdatedAt },
    );
  }
}
