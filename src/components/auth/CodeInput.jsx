import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { AUTH_CODE_LENGTH, parseAuthCodeInput } from '../../utils/auth/authCode';
import { Text } from '../Text';

/** A box per digit under one invisible input, so that paste and autofill work as usual. */
export function CodeInput({ value, onChange, isInvalid }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: AUTH_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.focusedBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title" style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        aria-invalid={isInvalid}
        value={value}
        onChangeText={(text) => onChange(parseAuthCodeInput(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderWidth: 2, borderColor: colors.control },
  invalidBox: { borderColor: colors.onErrorContainer },
  digit: { fontSize: 24, lineHeight: 32 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, fontSize: 1, color: colors.surface },
}));
