import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** The body of a ticket that has no code to scan: `artwork` or an `icon`, above the reason. */
export function TicketMessage({ artwork, icon, tone, title, message, children }) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      {artwork ?? <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.m, paddingVertical: spacing.s },
  texts: { alignSelf: 'stretch', gap: spacing.xxs },
});
