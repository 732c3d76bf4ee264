import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SessionDetail } from '../../components/session/SessionDetail';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { TitleBar } from '../../components/TitleBar';
import { useSession } from '../../hooks/schedule/useSessions';

/** Takes `sessionId`, and optionally the `date` whose cached schedule already has the session. */
export function SessionDetailScreen({ route }) {
  const { sessionId, date } = route.params;
  const query = useSession(sessionId, date);

  if (query.data) {
    return <SessionDetail key={sessionId} query={query} />;
  }

  return (
    <Screen header={<TitleBar />}>
      <QueryFallback
        query={query}
        skeleton={
          <SkeletonList rowCount={3}>
            <Skeleton height={150} />
          </SkeletonList>
        }
      />
    </Screen>
  );
}
