import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme } from './themes';
import { useTheme } from './useTheme';

/**
 * Builds one `StyleSheet` per theme and returns the hook that selects the current one.
 *
 * @example
 * const useStyles = createThemedStyles(({ colors }) => ({
 *   panel: { backgroundColor: colors.surface },
 * }));
 */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
