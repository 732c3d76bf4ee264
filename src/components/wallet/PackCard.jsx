import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

import { CreditMeter } from './CreditMeter';
import { EntitlementHeroCard } from './EntitlementHeroCard';

/** A pack with its remaining and total credits. */
export function PackCard({ entitlement, onPress }) {
  const { creditsLeft, creditsTotal } = entitlement;

  return (
    <EntitlementHeroCard entitlement={entitlement} onPress={onPress}>
      <View>
        <Text variant="amount" color="onBrand">
          {creditsLeft}
          <Text variant="title" color="onBrand">
            /{creditsTotal}
          </Text>
          <Text color="onBrand" style={styles.unit}>
            {' '}
            left
          </Text>
        </Text>
        <CreditMeter creditsLeft={creditsLeft} creditsTotal={creditsTotal} />
      </View>
    </EntitlementHeroCard>
  );
}

const styles = StyleSheet.create({
  // Nested text inherits the tight tracking of the number.
  unit: { letterSpacing: 0 },
});
