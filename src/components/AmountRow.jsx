import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { Text } from './Text';

/** A label with its formatted `value` at the far end. `color` tints both. */
export function AmountRow({ label, value, color, variant = 'body', style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <Text variant={variant} color={color ?? 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.s },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
