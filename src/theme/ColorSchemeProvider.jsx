import { useColorScheme } from 'react-native';

import { ThemeContext } from './ThemeContext';
import { darkTheme, lightTheme } from './themes';

/** Provides the theme that matches the phone's colour scheme, from one subscription. */
export function ColorSchemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
