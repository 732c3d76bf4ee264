import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';

/** Returns the theme that matches the phone's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
