import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { TextLink } from '../TextLink';

import { SignaturePad } from './SignaturePad';

/** The form's `signature`: drawn, or typed as a name, which is the default with a screen reader. */
export function SignatureField({ control }) {
  const { screenReader } = useServices();
  const { field: modeField } = useController({ control, name: 'signature.mode' });
  const { field: contentField, fieldState } = useController({ control, name: 'signature.content' });
  const { value: mode, onChange: setMode } = modeField;
  const { value: content, onChange: setContent } = contentField;
  const errorMessage = fieldState.error?.message;

  function switchMode(nextMode) {
    setContent('');
    setMode(nextMode);
  }

  const applyScreenReaderState = useEffectEvent((isEnabled) => {
    if (isEnabled) {
      setMode('typed');
    }
  });

  useEffect(() => {
    screenReader.isEnabled().then((isEnabled) => applyScreenReaderState(isEnabled));
  }, [screenReader]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
          Your signature
        </Text>
        {content !== '' && <TextLink label="Clear" onPress={() => setContent('')} />}
      </View>
      {mode === 'typed' ? (
        <>
          <TextField
            label="Type your full name"
            value={content}
            onChangeText={setContent}
            error={errorMessage}
            maxLength={100}
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
          />
          <TextLink label="Draw it instead" onPress={() => switchMode('drawn')} />
        </>
      ) : (
        <>
          <SignaturePad value={content} onChange={setContent} isInvalid={fieldState.invalid} />
          <FieldError message={errorMessage} />
          <TextLink label="Type your name instead" onPress={() => switchMode('typed')} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.minTouchTarget },
  title: { flex: 1 },
});
