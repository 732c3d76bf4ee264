import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { startAuthSession } from '../../src/hooks/auth/useAuthSession';
import { createThemedStyles, radius, spacing } from '../../src/theme';

import { useDevTools } from './DevToolsContext';
import { useDemo } from './useDemo';

/** Sits below the sign-in screens and signs a demo user in with one tap. */
export function TestLoginBar() {
  const styles = useStyles();
  const { devApi, services } = useDevTools();
  const { data: demo } = useDemo();
  const signIn = useMutation({
    mutationFn: async (email) => startAuthSession(services, await devApi.signIn(email)),
  });
  const title = demo ? 'Test logins' : 'Waiting for the dev server';

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Text variant="overline" color="onInfoContainer" style={styles.title}>
        {signIn.error?.message ?? title}
      </Text>
      <View style={styles.logins}>
        {demo?.logins.map(({ email, name, description }) => (
          <Touchable
            key={email}
            isDisabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
            style={styles.login}
          >
            <Text variant="captionStrong">{name || email}</Text>
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {description}
            </Text>
          </Touchable>
        ))}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.xxs, paddingVertical: spacing.xs, backgroundColor: colors.infoContainer },
  title: { paddingHorizontal: spacing.s },
  logins: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.s },
  login: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
}));
