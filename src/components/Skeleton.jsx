import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, useTheme } from '../theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, borderRadius = radius.card, style }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
