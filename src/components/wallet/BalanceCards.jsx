import { StyleSheet, View } from 'react-native';

import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { formatPoints } from '../../utils/wallet/balanceChanges';
import { Card } from '../Card';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

const UNKNOWN_BALANCE = '–';

/** The credit and points of a `wallet`, side by side while they fit. */
export function BalanceCards({ wallet }) {
  const { formatMoney } = useMoneyFormat();

  return (
    <View style={styles.row}>
      <HeroCard accessible style={styles.card}>
        <Text variant="overline" color="onBrandAccent">
          Credit
        </Text>
        <Text variant="display" color="onBrand">
          {wallet ? formatMoney(wallet.creditBalance) : UNKNOWN_BALANCE}
        </Text>
      </HeroCard>
      <Card accessible style={styles.card}>
        <Text variant="overline" color="onAccentContainer">
          Points
        </Text>
        <Text variant="display">
          {wallet ? formatPoints(wallet.pointsBalance) : UNKNOWN_BALANCE}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '43%',
    gap: spacing.xxs,
    paddingVertical: spacing.l,
    paddingHorizontal: spacing.m,
  },
});
