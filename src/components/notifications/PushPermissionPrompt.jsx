import { StyleSheet, View } from 'react-native';

import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { dismissPushPrompt, usePushPromptStore } from '../../stores/pushPromptStore';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const TEXTS_BY_REASON = {
  booking: {
    title: 'Get reminders on this phone?',
    message: 'We’ll tell you before it starts, and if anything changes.',
  },
  waitlist: {
    title: 'Don’t miss your place',
    message: 'Offers don’t last long. We’ll tell you the moment one is yours.',
  },
};

/**
 * Says why push is useful before the system asks. It renders nothing once the user has answered.
 *
 * @param {{reason: keyof typeof TEXTS_BY_REASON}} props
 */
export function PushPermissionPrompt({ reason }) {
  const { status, request } = usePushPermission();
  const isDismissed = usePushPromptStore((state) => state.isDismissed);
  const { title, message } = TEXTS_BY_REASON[reason];

  function handleAccept() {
    // Android allows a second system prompt after a denial, which would bring this card back.
    dismissPushPrompt();
    request();
  }

  if (status !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="bell-ring-outline" tone="accent" />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          onPress={dismissPushPrompt}
          style={styles.action}
        />
        <Button
          label="Notify me"
          variant="tonal"
          size="small"
          onPress={handleAccept}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1 },
});
