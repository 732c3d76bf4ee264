import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { WaiverSection } from '../../components/waivers/WaiverSection';
import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useWaivers } from '../../hooks/waivers/useWaivers';
import { toWaiverStatus } from '../../utils/waivers/waiverStatus';

/** The business's waivers: those to sign, then those signed. */
export function WaiversScreen() {
  const business = useActiveBusiness();
  const openSchedule = useOpenSchedule();
  const waiversQuery = useWaivers();
  const statuses = waiversQuery.data?.map(toWaiverStatus);

  return (
    <Screen header={<TitleBar title="Forms" />} onRefresh={waiversQuery.refetch}>
      <QueryView
        query={waiversQuery}
        isEmpty={(waivers) => waivers.length === 0}
        empty={
          <EmptyView
            icon="draw-pen"
            tone="info"
            title="Nothing to sign"
            message={`If ${business.name} needs a form from you, it will be here.`}
            actionLabel="See the schedule"
            onAction={openSchedule}
          />
        }
      >
        {() => (
          <>
            <WaiverSection title="To sign" waivers={statuses.filter(({ isSigned }) => !isSigned)} />
            <WaiverSection title="Signed" waivers={statuses.filter(({ isSigned }) => isSigned)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
