import { View } from 'react-native';

import { useBottomInsets } from '../hooks/useBottomInsets';
import { createThemedStyles, radius, sizes, spacing } from '../theme';

import { BottomFade } from './BottomFade';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_ROUTE = {
  Home: 'home-variant',
  Schedule: 'calendar-month',
  Bookings: 'ticket-confirmation',
  Wallet: 'wallet',
  Settings: 'cog',
};

/** The floating tab bar: the `tabBar` of the main bottom-tab navigator. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { barInset } = useBottomInsets();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <>
      <BottomFade height={barInset + sizes.tabBarHeight + spacing.m} />
      <View role="tablist" style={[styles.bar, { bottom: barInset }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'tabBarActive' : 'onBrandSecondary';
          const icon = ICONS_BY_ROUTE[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <Text variant="small" color={color} allowFontScaling={false} style={styles.label}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: '3%',
    right: '3%',
    flexDirection: 'row',
    height: sizes.tabBarHeight,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.tabBar,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
}));
