import { StyleSheet, View } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { joinDetails, toNonBreaking } from '../../utils/text';
import {
  canGiftVoucher,
  formatCoveredCategories,
  formatValidity,
} from '../../utils/wallet/entitlements';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Ticket } from '../Ticket';

import { ShareGiftButton } from './ShareGiftButton';

/** A voucher with its remaining value and code, and a share button while it can be given away. */
export function VoucherCard({ entitlement, onPress }) {
  const { formatMoney } = useMoneyFormat();

  return (
    <Ticket
      header={
        <ListRow
          icon="gift-outline"
          tone="accent"
          title={entitlement.name}
          subtitle={joinDetails(
            formatCoveredCategories(entitlement),
            toNonBreaking(formatValidity(entitlement)),
          )}
          onPress={onPress}
        />
      }
    >
      <View style={styles.values}>
        <View accessible style={styles.balance}>
          <Text variant="display">{formatMoney(entitlement.valueLeft)}</Text>
          <Text color="textSecondary">left</Text>
        </View>
        <Text selectable variant="label" color="textSecondary" style={styles.code}>
          {entitlement.code}
        </Text>
      </View>
      {canGiftVoucher(entitlement) && (
        <>
          <Text variant="caption" color="textSecondary">
            Whoever uses this code first keeps it.
          </Text>
          <ShareGiftButton voucher={entitlement} variant="tonal" size="small" />
        </>
      )}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  balance: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  code: { flexShrink: 1, letterSpacing: 1 },
});
