import { useOpenSchedule } from '../../hooks/schedule/useOpenSchedule';
import { findSingleCategory, isEntitlementInactive } from '../../utils/wallet/entitlements';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

import { EntitlementCard } from './EntitlementCard';
import { OpenProductsButton } from './OpenProductsButton';

const USAGE_TERMS_BY_TYPE = {
  pack: {
    title: 'One credit a place',
    subtitle: 'Taken when you book, and returned if you cancel before the cutoff',
  },
  pass: {
    title: 'Nothing to pay',
    subtitle: 'For anything it covers that starts while it’s valid',
  },
  membership: { title: 'Lower prices', subtitle: 'Applied for you wherever there’s a member rate' },
  voucher: {
    title: 'Spend it at checkout',
    subtitle: 'Whatever you don’t use stays in your wallet',
  },
};

/** An entitlement's card with its terms and next action. */
export function EntitlementOverview({ entitlement }) {
  const openSchedule = useOpenSchedule();
  const { type, coversCompanions } = entitlement;

  return (
    <>
      <EntitlementCard entitlement={entitlement} />
      {isEntitlementInactive(entitlement) ? (
        <OpenProductsButton label="Buy another" firstType={type} />
      ) : (
        <>
          <RowGroup>
            <ListRow icon="check-circle-outline" {...USAGE_TERMS_BY_TYPE[type]} />
            {type !== 'voucher' && (
              <ListRow
                icon={coversCompanions ? 'account-multiple-outline' : 'account-outline'}
                title={coversCompanions ? 'Covers your companions too' : 'Just for you'}
              />
            )}
          </RowGroup>
          <Button
            label="Find a time"
            icon="calendar-month-outline"
            variant="secondary"
            onPress={() => openSchedule(findSingleCategory(entitlement))}
          />
        </>
      )}
    </>
  );
}
