import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, radius, spacing, useTheme } from '../theme';

import { Card } from './Card';

const NOTCH_SIZE = 24;

/** A card whose `header` and `children` are divided by a dashed line between two notches. */
export function Ticket({ header, children, style }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card style={[styles.ticket, style]}>
      {header}
      <View aria-hidden style={styles.divider}>
        <View style={styles.notch} />
        <View style={styles.line}>
          {/* iOS draws a dashed border only when all four sides have one. */}
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.border}
              strokeWidth={2}
              strokeDasharray="6 4"
            />
          </Svg>
        </View>
        <View style={styles.notch} />
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { gap: 0, paddingTop: spacing.xxs },
  // Extends over the card's padding and border, and clips each notch to its inner half.
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.m - 1,
    overflow: 'hidden',
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    marginHorizontal: -NOTCH_SIZE / 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  line: { flex: 1, marginHorizontal: spacing.m },
  body: { gap: spacing.xs, paddingTop: spacing.xxs },
}));
