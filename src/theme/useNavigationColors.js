import { DefaultTheme } from '@react-navigation/native';

import { useTheme } from './useTheme';

/** Returns the current theme in the shape of `NavigationContainer`'s `theme` prop. */
export function useNavigationColors() {
  const { isDark, colors } = useTheme();

  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
