import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';

const MAX_SEGMENT_COUNT = 12;

/** One segment per credit, or a continuous bar when the segments would be too narrow. */
export function CreditMeter({ creditsLeft, creditsTotal }) {
  const styles = useStyles();
  const fillRatios =
    creditsTotal > MAX_SEGMENT_COUNT
      ? [creditsLeft / creditsTotal]
      : Array.from({ length: creditsTotal }, (_, index) => (index < creditsLeft ? 1 : 0));

  return (
    <View aria-hidden style={styles.meter}>
      {fillRatios.map((fillRatio, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${fillRatio * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flexDirection: 'row', gap: 5, marginVertical: spacing.xxs },
  segment: { flex: 1, borderRadius: radius.chip, backgroundColor: colors.onBrandTrack },
  fill: { height: 9, borderRadius: radius.chip, backgroundColor: colors.accent },
}));
