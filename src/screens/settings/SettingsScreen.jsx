import { SavedCardsSection } from '../../components/cards/SavedCardsSection';
import { PageHeading } from '../../components/PageHeading';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { AccountActions } from '../../components/settings/AccountActions';
import { BusinessSection } from '../../components/settings/BusinessSection';
import { NotificationSection } from '../../components/settings/NotificationSection';
import { UserCard } from '../../components/settings/UserCard';
import { SkeletonList } from '../../components/SkeletonList';
import { TitleBar } from '../../components/TitleBar';
import { useAccount } from '../../hooks/account/useAccount';
import { useUserCache } from '../../hooks/useApiCache';

/** The Settings tab, and the `AccountSettings` route that the picker opens without a business. */
export function SettingsScreen({ route }) {
  const userCache = useUserCache();
  const accountQuery = useAccount();
  const isTab = route.name === 'Settings';

  return (
    <Screen
      header={isTab ? <PageHeading title="Settings" /> : <TitleBar title="Settings" />}
      onRefresh={() => userCache.invalidate()}
    >
      <QueryView
        query={accountQuery}
        skeleton={<SkeletonList rowCount={1} />}
        offlineMessage="Changes need a connection."
      >
        {(user) => <UserCard user={user} />}
      </QueryView>
      <NotificationSection />
      <SavedCardsSection />
      {isTab && <BusinessSection />}
      <AccountActions />
    </Screen>
  );
}
