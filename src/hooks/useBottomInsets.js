import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/**
 * Returns two distances from the bottom of the screen: `barInset`, where the tab bar or a footer
 * sits, and `contentInset`, the padding that lets scrolling content clear the tab bar or home bar.
 */
export function useBottomInsets() {
  const barInset = Math.max(useSafeAreaInsets().bottom, spacing.m);
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInsideTabs ? sizes.tabBarHeight : 0;

  return { barInset, contentInset: barInset + tabBarHeight + spacing.m };
}
