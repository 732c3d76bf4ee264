import { isEntitlementInactive } from '../../utils/wallet/entitlements';
import { Text } from '../Text';

import { EntitlementHeroCard } from './EntitlementHeroCard';

const BENEFITS_BY_TYPE = { pass: 'Unlimited', membership: 'Member rate' };

/** A pass or a membership, with what it gives while it lasts. */
export function PassCard({ entitlement, onPress }) {
  return (
    <EntitlementHeroCard entitlement={entitlement} onPress={onPress}>
      <Text variant="display" color="onBrand">
        {isEntitlementInactive(entitlement) ? 'Ended' : BENEFITS_BY_TYPE[entitlement.type]}
      </Text>
    </EntitlementHeroCard>
  );
}
