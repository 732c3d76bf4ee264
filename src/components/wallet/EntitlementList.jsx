import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { useWallet } from '../../hooks/wallet/useWallet';
import { isEntitlementInactive } from '../../utils/wallet/entitlements';
import { QueryView } from '../QueryView';
import { RowGroup } from '../RowGroup';
import { ScreenScrollView } from '../ScreenScrollView';
import { SectionHeading } from '../SectionHeading';
import { Skeleton } from '../Skeleton';
import { SkeletonList } from '../SkeletonList';

import { EntitlementCard } from './EntitlementCard';
import { InactiveEntitlementRow } from './InactiveEntitlementRow';
import { PackExpiryNotice } from './PackExpiryNotice';

const SKELETON = (
  <SkeletonList rowCount={0}>
    <Skeleton height={184} />
    <Skeleton height={184} />
  </SkeletonList>
);

/**
 * The wallet's entitlements of the given `types`: usable ones as cards, then `actions`, then those
 * that are used up or expired. `empty` replaces it all when there are none.
 */
export function EntitlementList({ types, header, actions, empty }) {
  const navigation = useNavigation();
  const walletQuery = useWallet();
  const entitlements =
    walletQuery.data?.entitlements.filter(({ type }) => types.includes(type)) ?? [];
  const usableEntitlements = entitlements.filter(
    (entitlement) => !isEntitlementInactive(entitlement),
  );
  const inactiveEntitlements = entitlements.filter(isEntitlementInactive);

  function openEntitlement({ id }) {
    navigation.navigate('EntitlementDetail', { entitlementId: id });
  }

  return (
    <ScreenScrollView onRefresh={walletQuery.refetch}>
      {header}
      <QueryView
        query={walletQuery}
        skeleton={SKELETON}
        offlineMessage="Your wallet is read-only."
        isEmpty={() => entitlements.length === 0}
        empty={empty}
      >
        {() => (
          <>
            {usableEntitlements.map((entitlement) => (
              <Fragment key={entitlement.id}>
                <EntitlementCard
                  entitlement={entitlement}
                  onPress={() => openEntitlement(entitlement)}
                />
                <PackExpiryNotice entitlement={entitlement} />
              </Fragment>
            ))}
            {actions}
            {inactiveEntitlements.length > 0 && <SectionHeading title="Used up and expired" />}
            <RowGroup>
              {inactiveEntitlements.map((entitlement) => (
                <InactiveEntitlementRow
                  key={entitlement.id}
                  entitlement={entitlement}
                  onPress={() => openEntitlement(entitlement)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}
