import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { SignInHero } from '../../components/auth/SignInHero';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSendAuthCode } from '../../hooks/auth/useAuthSession';
import { useAuthStore } from '../../stores/authStore';
import { spacing } from '../../theme';
import { describeError } from '../../utils/errorMessages';
import { emailSchema } from '../../utils/validation';

const signInSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }) {
  const scrollViewRef = useRef(null);
  const wasTokenRejected = useAuthStore((state) => state.wasTokenRejected);
  const sendCodeMutation = useSendAuthCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const openCodeScreen = ({ email }) => navigation.navigate('Code', { email });
  const submitForm = handleSubmit((values) =>
    sendCodeMutation.mutate(values, { onSuccess: () => openCodeScreen(values) }),
  );
  // A rate limit usually means that a code, which still works, was sent a moment ago.
  const errorAction =
    sendCodeMutation.error?.code === 'rate_limited'
      ? {
          actionLabel: 'I already have a code',
          onAction: () => openCodeScreen(sendCodeMutation.variables),
        }
      : { actionLabel: 'Retry', onAction: submitForm };

  useEffect(() => {
    // The phone reveals only the focused field. This reveals the button below it too.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen ref={scrollViewRef} hero={<SignInHero />}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Sign in
        </Text>
        <Text color="textSecondary">We’ll email you a 6-digit code.</Text>
      </View>
      {wasTokenRejected && (
        <Notice tone="warning" {...describeError({ code: 'unauthenticated' })} />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="email-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={sendCodeMutation.error} {...errorAction} />
      <Button label="Send code" isLoading={sendCodeMutation.isPending} onPress={submitForm} />
      <Text variant="caption" color="textSecondary" align="center">
        New here? The same code creates your account.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
});
