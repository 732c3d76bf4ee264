import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled checkbox with its validation `error` below. */
export function Checkbox({ label, value, onChange, error }) {
  const uncheckedColor = error ? 'onErrorContainer' : 'inputBorder';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={value ? 'control' : uncheckedColor}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.minTouchTarget,
  },
  label: { flex: 1 },
});
