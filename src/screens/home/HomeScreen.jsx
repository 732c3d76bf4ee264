import { BusinessHeader } from '../../components/BusinessHeader';
import { HomeContent } from '../../components/home/HomeContent';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { useHome } from '../../hooks/home/useHome';
import { useWallet } from '../../hooks/wallet/useWallet';

export function HomeScreen() {
  const homeQuery = useHome();
  const hasBookings = homeQuery.data?.upcomingBookings.length > 0;
  // Caches the balances for offline use, even if the user never opens Wallet.
  useWallet();

  return (
    <Screen header={<BusinessHeader />} onRefresh={homeQuery.refetch}>
      <QueryView
        query={homeQuery}
        offlineMessage={hasBookings ? 'Your codes still work.' : undefined}
        skeleton={
          <SkeletonList rowCount={3}>
            <Skeleton height={196} />
          </SkeletonList>
        }
      >
        {(home) => <HomeContent home={home} />}
      </QueryView>
    </Screen>
  );
}
