import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { formatDayMonth } from '../../utils/dateTime';
import { formatBalanceChange } from '../../utils/wallet/balanceChanges';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

function getChangeIcon({ delta, orderId }, unit) {
  if (unit === 'point') {
    return 'star-outline';
  }
  if (delta > 0) {
    return orderId ? 'backup-restore' : 'plus';
  }
  return unit === 'money' ? 'shopping-outline' : 'ticket-confirmation-outline';
}

/**
 * A ledger entry or an entitlement usage. It opens the receipt of its order, if it has one.
 *
 * @param {object} props
 * @param {import('../../utils/wallet/balanceChanges').BalanceUnit} props.unit
 */
export function BalanceChangeRow({ change, unit }) {
  const navigation = useNavigation();
  const business = useActiveBusiness();
  const { delta, balanceAfter } = formatBalanceChange(change, unit, business);
  const isIncrease = change.delta > 0;

  return (
    <ListRow
      accessible
      icon={getChangeIcon(change, unit)}
      tone={isIncrease ? 'success' : 'neutral'}
      title={change.reason}
      subtitle={formatDayMonth(change.at)}
      trailing={
        <View>
          <Text variant="headline" color={isIncrease ? 'onSuccessContainer' : 'text'} align="right">
            {delta}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {balanceAfter}
          </Text>
        </View>
      }
      onPress={
        change.orderId && (() => navigation.navigate('Receipt', { orderId: change.orderId }))
      }
    />
  );
}
