import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { SIGNATURE_STROKE_WIDTH } from '../../utils/waivers/signatureImage';
import { Text } from '../Text';

/** A surface to draw on. `value` is the drawing as an SVG path, and '' when it is empty. */
export function SignaturePad({ value, onChange, isInvalid }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const svgPath = useSharedValue(value);
  // Skia rejects an empty path string.
  const drawablePath = useDerivedValue(() => svgPath.get() || 'M0 0');

  useEffect(() => {
    if (value === '') {
      svgPath.set('');
    }
  }, [value, svgPath]);

  // With no minimum distance the pan activates before the scroll view and the back swipe can.
  // On iOS a tap never activates it, so a dot needs `onBegin` and `onFinalize`.
  const pan = Gesture.Pan()
    .withTestId('signature-pan')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      svgPath.set(`${svgPath.get()}M${x} ${y}l0 0`);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      // A curve around the previous touch, to the midpoint of the two, smooths the line.
      svgPath.set(
        `${svgPath.get()}Q${x - changeX} ${y - changeY} ${x - changeX / 2} ${y - changeY / 2}`,
      );
    })
    .onFinalize(() => {
      scheduleOnRN(onChange, svgPath.get());
    });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        style={[styles.pad, isInvalid && styles.invalidPad]}
      >
        {value === '' && (
          <Text variant="caption" color="onPaper" style={styles.hint}>
            Sign here with your finger
          </Text>
        )}
        <View style={styles.baseline} />
        <Canvas style={StyleSheet.absoluteFill}>
          <Path
            path={drawablePath}
            color={colors.onPaper}
            style="stroke"
            strokeWidth={SIGNATURE_STROKE_WIDTH}
            strokeCap="round"
            strokeJoin="round"
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    height: 150,
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  invalidPad: { borderStyle: 'solid', borderColor: colors.onErrorContainer },
  hint: { opacity: 0.7 },
  baseline: { height: 1, backgroundColor: colors.onPaper, opacity: 0.15 },
}));
