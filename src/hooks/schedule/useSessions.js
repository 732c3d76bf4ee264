import { getSession, listScheduleDays, listSessions } from '../../api/sessions';
import { useBusinessCache } from '../useApiCache';
import { selectItems, useBusinessPrefetch, useBusinessQuery } from '../useApiQuery';

function getDayQueryKey(date) {
  return ['sessions', 'day', date];
}

function buildDayQuery(date) {
  return {
    queryKey: getDayQueryKey(date),
    request: (http) => listSessions(http, date),
    persistence: 'recent',
  };
}

/** The days that have a session still to start, each with its categories. */
export function useScheduleDays() {
  return useBusinessQuery({
    queryKey: ['sessions', 'scheduleDays'],
    request: listScheduleDays,
    persistence: 'always',
    select: selectItems,
  });
}

/** Every category's sessions on `date`, so that changing the filter needs no request. */
export function useDaySessions(date) {
  return useBusinessQuery({ ...buildDayQuery(date), select: selectItems });
}

export function useDayPrefetch(date) {
  useBusinessPrefetch(buildDayQuery(date));
}

/** Given the session's `date`, the query starts from that day's cached schedule. */
export function useSession(sessionId, date) {
  const dayState = useBusinessCache().getState(getDayQueryKey(date));

  return useBusinessQuery({
    queryKey: ['sessions', 'detail', sessionId],
    request: (http) => getSession(http, sessionId),
    persistence: 'recent',
    initialData: () => dayState?.data?.items.find((session) => session.id === sessionId),
    initialDataUpdatedAt: dayState?.dataUpdatedAt,
  });
}
