import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeLink } from '../../components/auth/ResendCodeLink';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { TitleBar } from '../../components/TitleBar';
import { useSendAuthCode, useSignIn } from '../../hooks/auth/useAuthSession';
import { getServerTime } from '../../stores/clockStore';
import { spacing } from '../../theme';
import { AUTH_CODE_LENGTH } from '../../utils/auth/authCode';

export function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const signInMutation = useSignIn();
  const sendCodeMutation = useSendAuthCode();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(getServerTime);
  const isCodeInvalid = signInMutation.error?.code === 'invalid_auth_code';
  const canRetry = !isCodeInvalid && signInMutation.error?.code !== 'rate_limited';

  function changeCode(newCode) {
    if (signInMutation.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    signInMutation.reset();
    sendCodeMutation.reset();
    if (newCode.length === AUTH_CODE_LENGTH) {
      signInMutation.mutate({ email, code: newCode });
    }
  }

  function resendCode() {
    changeCode('');
    sendCodeMutation.mutate({ email }, { onSuccess: () => setSentAt(getServerTime()) });
  }

  return (
    <Screen header={<TitleBar />}>
      <View style={styles.introduction}>
        <IconTile icon="email-fast-outline" tone="accent" size={68} />
        <PageHeading title="Check your email" />
        <View>
          <Text color="textSecondary">Enter the code we sent to</Text>
          <Text isVerbatim variant="headline">
            {email}
          </Text>
        </View>
      </View>
      <CodeInput value={code} onChange={changeCode} isInvalid={isCodeInvalid} />
      {signInMutation.isPending && <Button label="Signing in" isLoading />}
      <ErrorNotice
        error={signInMutation.error}
        actionLabel={canRetry ? 'Retry' : undefined}
        onAction={() => signInMutation.mutate({ email, code })}
      />
      <ErrorNotice error={sendCodeMutation.error} />
      {sendCodeMutation.isSuccess && (
        <Notice tone="success" title="New code sent" message="Only the newest code works." />
      )}
      <View style={styles.links}>
        <ResendCodeLink
          sentAt={sentAt}
          isSending={sendCodeMutation.isPending}
          onPress={resendCode}
        />
        <TextLink label="Change email" onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
});
