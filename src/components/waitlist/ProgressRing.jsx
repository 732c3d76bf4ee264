import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';

const SIZE = 220;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
const MAX_AMOUNT_LENGTH = 5;

const VARIANTS = {
  accent: { track: 'accentContainer', arc: 'accent' },
  info: { track: 'infoContainer', arc: 'onInfoContainer' },
};

/** Shows `value` and `caption` in a ring whose arc covers `fraction` of it, clockwise from the top. */
export function ProgressRing({ fraction, value, caption, variant, ...viewProps }) {
  const { colors } = useTheme();
  const { track, arc } = VARIANTS[variant];

  return (
    <View accessible style={styles.ring} {...viewProps}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} fill={colors.surface} stroke={colors[track]} />
        <Circle
          {...CIRCLE_PROPS}
          fill="none"
          stroke={colors[arc]}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
      <Text
        variant={value.length > MAX_AMOUNT_LENGTH ? 'display' : 'amount'}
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
    width: SIZE,
    height: SIZE,
    marginVertical: spacing.s,
    padding: spacing.xl,
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  value: { fontVariant: ['tabular-nums'] },
});
