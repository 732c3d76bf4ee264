import { ChargeRequestRow } from '../../components/chargeRequests/ChargeRequestRow';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { SectionedQueryList } from '../../components/SectionedQueryList';
import { TitleBar } from '../../components/TitleBar';
import { useChargeRequests } from '../../hooks/chargeRequests/useChargeRequests';
import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useServerTime } from '../../hooks/useServerTime';
import { getChargeStatus, sortPendingFirst } from '../../utils/chargeRequests/chargeRequests';

export function ChargeRequestsScreen({ navigation }) {
  const business = useActiveBusiness();
  const query = useChargeRequests();
  const now = useServerTime();

  return (
    <Screen header={<TitleBar title="Charge requests" />} isScrollable={false}>
      <SectionedQueryList
        query={{ ...query, data: query.data && sortPendingFirst(query.data, now) }}
        getSectionTitle={(chargeRequest) =>
          getChargeStatus(chargeRequest, now) === 'pending' ? 'Waiting for you' : 'Past requests'
        }
        renderRow={(chargeRequest) => <ChargeRequestRow chargeRequest={chargeRequest} now={now} />}
        empty={
          <EmptyView
            icon="shield-check-outline"
            tone="success"
            title="No charge requests"
            message={`${business.name} has to ask you here before charging your card or credit.`}
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
