import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { createThemedStyles, radius, spacing } from '../theme';

import { Icon } from './Icon';

/** A green check that springs in. Reanimated skips the spring when the phone reduces motion. */
export function SuccessCheck({ size = 136 }) {
  const styles = useStyles();
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.55 }));
  }, [scale]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.container, { width: size, height: size }, scaleStyle]}
    >
      <View style={styles.outerCircle} />
      <View style={styles.innerCircle}>
        <Icon name="check-bold" size={size * 0.36} color="onSuccessContainer" />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', padding: spacing.s },
  outerCircle: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.chip,
    backgroundColor: colors.onSuccessContainer,
    opacity: 0.1,
  },
  innerCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.successContainer,
  },
}));
