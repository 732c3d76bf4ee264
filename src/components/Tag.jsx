import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A short status in a pill. In a column, set `alignSelf` through `style` so that it hugs its text. */
export function Tag({ label, tone = 'neutral', icon, style, labelStyle, ...viewProps }) {
  const { colors, tones } = useTheme();
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="small" color={foreground} style={[styles.label, labelStyle]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
