import { ScrollView } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TABS_BY_ROUTE = {
  Packs: { label: 'Packs', icon: 'cards-outline' },
  Passes: { label: 'Passes &\nmemberships', icon: 'card-account-details-outline' },
  Vouchers: { label: 'Vouchers', icon: 'gift-outline' },
  Balances: { label: 'Credit &\npoints', icon: 'star-circle-outline' },
};

/** The `tabBar` of the Wallet's navigator: a row of tiles that scrolls when it does not fit. */
export function WalletTabBar({ state, navigation }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS_BY_ROUTE[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'onBrand' : 'text';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={icon} color={color} />
            <Text variant="small" color={color} align="center" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexGrow: 1,
    gap: 5,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.screenPadding,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: 52,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
