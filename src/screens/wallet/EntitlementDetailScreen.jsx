import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { EntitlementOverview } from '../../components/wallet/EntitlementOverview';
import { EntitlementUsageList } from '../../components/wallet/EntitlementUsageList';
import { useWallet } from '../../hooks/wallet/useWallet';
import { describeEntitlementType } from '../../utils/wallet/entitlements';

/** An entitlement's terms and, for one with a balance, the orders that used or restored it. */
export function EntitlementDetailScreen({ navigation, route }) {
  const walletQuery = useWallet();
  const entitlement = walletQuery.data?.entitlements.find(
    ({ id }) => id === route.params.entitlementId,
  );
  const header = (
    <TitleBar title={entitlement ? describeEntitlementType(entitlement.type).label : 'Wallet'} />
  );

  if (entitlement?.type === 'pack' || entitlement?.type === 'voucher') {
    return (
      <Screen header={header} isScrollable={false}>
        <EntitlementUsageList
          entitlement={entitlement}
          header={<EntitlementOverview entitlement={entitlement} />}
          onRefresh={walletQuery.refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={walletQuery.refetch}>
      <QueryView
        query={walletQuery}
        isEmpty={() => !entitlement}
        empty={
          <EmptyView
            icon="gift-open-outline"
            title="No longer in your wallet"
            message="A gift voucher moves to the wallet of whoever adds its code."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
      >
        {() => <EntitlementOverview entitlement={entitlement} />}
      </QueryView>
    </Screen>
  );
}
