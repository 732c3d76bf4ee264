import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatDayTime } from '../../utils/dateTime';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { Text } from '../Text';

import { NotificationIcon } from './NotificationIcon';

/** One notification in the inbox. That of a removed business has no `businessName` or `onPress`. */
export function InboxItem({ notification, businessName, now, onPress }) {
  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <NotificationIcon type={notification.type} />
        <View style={styles.sender}>
          {Boolean(businessName) && (
            <Text variant="label" color="link" numberOfLines={1}>
              {businessName}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {formatDayTime(Date.parse(notification.createdAt), now)}
          </Text>
        </View>
        {!notification.isRead && <Tag tone="accent" label="New" />}
      </View>
      <View style={styles.message}>
        <Text variant="headline">{notification.title}</Text>
        <Text variant="caption" color="textSecondary">
          {notification.body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  sender: { flex: 1 },
  message: { gap: spacing.xxs },
});
