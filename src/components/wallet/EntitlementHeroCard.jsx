import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import {
  describeEntitlementType,
  findSingleCategory,
  formatCoveredCategories,
  formatValidity,
} from '../../utils/wallet/entitlements';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Text } from '../Text';

/**
 * An entitlement's name, coverage and validity around `children`. It has the artwork of the one
 * category that it covers, or else the icon of its type.
 */
export function EntitlementHeroCard({ entitlement, onPress, children }) {
  const styles = useStyles();
  const { name, type } = entitlement;
  const category = findSingleCategory(entitlement);

  return (
    <HeroCard category={category} onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.content}>
          <View>
            <Text variant="headline" color="onBrand">
              {name}
            </Text>
            <Text variant="caption" color="onBrand">
              {formatCoveredCategories(entitlement)}
            </Text>
          </View>
          {children}
          <Text variant="caption" color="onBrand">
            {formatValidity(entitlement)}
          </Text>
        </View>
        {!category && (
          <View style={styles.iconCircle}>
            <Icon name={describeEntitlementType(type).icon} size={42} color="onAccent" />
          </View>
        )}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  content: { flex: 1, gap: spacing.xs },
  iconCircle: {
    width: '27%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.accent,
  },
}));
