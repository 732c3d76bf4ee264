import { StyleSheet, View } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { describeChargeStatus } from '../../utils/chargeRequests/chargeRequests';
import { BusinessLogo } from '../BusinessLogo';
import { Tag } from '../Tag';
import { Text } from '../Text';

/** Who asks for how much, with the `status` once the request is no longer pending. */
export function ChargeAmount({ amount, status }) {
  const business = useActiveBusiness();
  const { formatMoney } = useMoneyFormat();
  const isShortWindow = useIsShortWindow();
  const isPending = status === 'pending';

  return (
    <View style={[styles.summary, !isShortWindow && styles.padded]}>
      <BusinessLogo business={business} size={64} />
      <View accessible>
        <Text
          color="textSecondary"
          align="center"
        >{`${business.name} ${isPending ? 'asks' : 'asked'} to charge`}</Text>
        <Text variant="amount" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amount)}
        </Text>
      </View>
      {!isPending && <Tag {...describeChargeStatus(status)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.s },
  padded: { paddingTop: spacing.xxl, paddingBottom: spacing.s },
});
