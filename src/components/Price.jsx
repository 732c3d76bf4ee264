import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { Text } from './Text';

/** A formatted price, after its struck-through `originalValue` when that differs. */
export function Price({ value, originalValue, color }) {
  const isReduced = Boolean(originalValue) && originalValue !== value;

  return (
    <View style={styles.price}>
      {isReduced && (
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.original}>
          {originalValue}
        </Text>
      )}
      <Text variant="headline" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs },
  original: { textDecorationLine: 'line-through' },
});
