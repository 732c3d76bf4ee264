import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDayTime } from '../../utils/dateTime';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { NotificationIcon } from './NotificationIcon';

/** One notification in the inbox. Without `onPress` it is not a button. */
export function InboxItem({ notification, businessName, now, onPress }) {
  const receivedAt = formatDayTime(Date.parse(notification.createdAt), now);

  return (
    <Card onPress={onPress} style={styles.item}>
      <NotificationIcon type={notification.type} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="headline" style={styles.title}>
            {notification.title}
          </Text>
          {!notification.isRead && <Tag tone="accent" label="New" />}
        </View>
        <Text variant="caption">{notification.body}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(businessName, receivedAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row' },
  content: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  title: { flex: 1 },
});
