import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';

/** Fills its parent with a diagonal gradient between two `colors`, which default to the brand's. */
export function Gradient({ colors }) {
  const gradientId = useId();
  const { brandGradientStart, brandGradientEnd } = useTheme().colors;
  const [startColor, endColor] = colors ?? [brandGradientStart, brandGradientEnd];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: startColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
