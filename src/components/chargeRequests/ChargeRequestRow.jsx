import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { describeChargeStatus, getChargeStatus } from '../../utils/chargeRequests/chargeRequests';
import { formatDayMonth } from '../../utils/dateTime';
import { formatTimeUntil } from '../../utils/duration';
import { getPaymentLabel } from '../../utils/orders/payments';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ListRow';
import { Price } from '../Price';
import { Tag } from '../Tag';

const ICONS_BY_METHOD = { card: 'credit-card-outline', credit: 'wallet-outline' };
// Below this width, in units of unscaled text, the icon is hidden so that the reason fits.
const MIN_ICON_LAYOUT_WIDTH = 350;

/** A row that opens `chargeRequest`. */
export function ChargeRequestRow({ chargeRequest, now }) {
  const { id, amount, reason, method, expiresAt, createdAt } = chargeRequest;
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_ICON_LAYOUT_WIDTH;
  const status = getChargeStatus(chargeRequest, now);
  const isPending = status === 'pending';

  return (
    <ListRow
      icon={hasIcon ? ICONS_BY_METHOD[method] : undefined}
      tone={isPending ? 'accent' : 'neutral'}
      title={reason}
      subtitle={
        isPending
          ? `Expires ${formatTimeUntil(expiresAt, now)}`
          : joinDetails(formatDayMonth(createdAt), getPaymentLabel({ method }))
      }
      trailing={
        <View style={styles.summary}>
          <Price value={formatMoney(amount)} />
          <Tag {...describeChargeStatus(status)} />
        </View>
      }
      onPress={() => navigation.navigate('ChargeRequest', { chargeRequestId: id })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end', gap: spacing.xxs },
});
