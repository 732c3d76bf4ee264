import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';

const STROKE_WIDTH = 14;
const REGULAR_SIZE = 220;
// A short screen gets a smaller ring, so that the session below it stays in view.
const COMPACT_SIZE = 180;
const MAX_AMOUNT_LENGTH = 5;

const VARIANTS = {
  accent: { track: 'accentContainer', arc: 'accent' },
  info: { track: 'infoContainer', arc: 'onInfoContainer' },
};

/** Shows `value` and `caption` in a ring whose arc covers `fraction` of it, clockwise from the top. */
export function ProgressRing({ fraction, value, caption, variant, ...viewProps }) {
  const { colors } = useTheme();
  const { track, arc } = VARIANTS[variant];
  const isCompact = useIsShortWindow();
  const size = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circleProps.r;

  return (
    <View
      accessible
      style={[styles.ring, !isCompact && styles.regularRing, { width: size, height: size }]}
      {...viewProps}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} fill={colors.surface} stroke={colors[track]} />
        <Circle
          {...circleProps}
          fill="none"
          stroke={colors[arc]}
          strokeLinecap="round"
          strokeDasharray={[fraction * circumference, circumference]}
        />
      </Svg>
      <Text
        variant={isCompact || value.length > MAX_AMOUNT_LENGTH ? 'display' : 'amount'}
        maxFontSizeMultiplier={1.1}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  regularRing: { marginVertical: spacing.s },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  value: { fontVariant: ['tabular-nums'] },
});
