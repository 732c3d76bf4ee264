import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { ActiveWaitlistEntry } from '../../components/waitlist/ActiveWaitlistEntry';
import { ClaimedWaitlistEntry } from '../../components/waitlist/ClaimedWaitlistEntry';
import { EndedWaitlistEntry } from '../../components/waitlist/EndedWaitlistEntry';
import { WaitlistSessionCard } from '../../components/waitlist/WaitlistSessionCard';
import { WaitlistSkeleton } from '../../components/waitlist/WaitlistSkeleton';
import { useServerTime } from '../../hooks/useServerTime';
import { useWaitlistEntry } from '../../hooks/waitlist/useWaitlist';
import { getWaitlistState } from '../../utils/waitlist/waitlistState';

export function WaitlistScreen({ route }) {
  const { entryId } = route.params;
  const query = useWaitlistEntry(entryId);
  const now = useServerTime(1_000);
  const state = query.data && getWaitlistState(query.data, now);

  if (state === 'waiting' || state === 'offered') {
    return <ActiveWaitlistEntry query={query} now={now} />;
  }

  return (
    <Screen header={<TitleBar title="Waitlist" />}>
      <QueryView query={query} skeleton={<WaitlistSkeleton />}>
        {(entry) => (
          <>
            <WaitlistSessionCard entry={entry} now={now} />
            {state === 'claimed' ? (
              <ClaimedWaitlistEntry entry={entry} now={now} />
            ) : (
              <EndedWaitlistEntry ending={state} session={entry.session} now={now} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
