import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';

/** A light status bar over a dark hero. Once content scrolls under it, it gets a navy background. */
export function HeroStatusBar({ isScrolled }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {isScrolled && <View style={[styles.background, { height: insets.top }]} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.brandGradientStart,
  },
}));
