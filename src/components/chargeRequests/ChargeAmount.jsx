import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useActiveBusiness } from '../../hooks/useActiveBusiness';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { spacing } from '../../theme';
import { describeChargeStatus } from '../../utils/chargeRequests/chargeRequests';
import { BusinessLogo } from '../BusinessLogo';
import { Tag } from '../Tag';
import { Text } from '../Text';

const TALL_WINDOW_HEIGHT = 700;

/** Who asks for how much, with the `status` once the request is no longer pending. */
export function ChargeAmount({ amount, status }) {
  const business = useActiveBusiness();
  const { formatMoney } = useMoneyFormat();
  const { height } = useWindowDimensions();
  const isPending = status === 'pending';

  return (
    <View style={[styles.summary, height >= TALL_WINDOW_HEIGHT && styles.padded]}>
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
