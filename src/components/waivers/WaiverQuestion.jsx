import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldError } from '../FieldError';
import { Text } from '../Text';

/** Gives a group of options the `label` and `error` that a `TextField` has. */
export function WaiverQuestion({ label, error, children }) {
  return (
    <View style={styles.question}>
      <Text variant="label" color="link">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
});
