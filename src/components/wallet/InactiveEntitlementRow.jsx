import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { joinDetails } from '../../utils/text';
import { describeEntitlementType, formatValidity } from '../../utils/wallet/entitlements';
import { ListRow } from '../ListRow';

/** An `entitlement` that is used up, expired or revoked, with what was left on it. */
export function InactiveEntitlementRow({ entitlement, onPress }) {
  const { formatMoney } = useMoneyFormat();
  const { type, name, creditsLeft, creditsTotal, valueLeft } = entitlement;
  const subtitle = joinDetails(
    formatValidity(entitlement),
    type === 'pack' && `${creditsLeft}/${creditsTotal} left`,
    valueLeft?.amount > 0 && `${formatMoney(valueLeft)} left`,
  );

  return (
    <ListRow
      icon={describeEntitlementType(type).icon}
      title={name}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
