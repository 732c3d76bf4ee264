import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useHasUnreadNotifications } from '../hooks/notifications/useNotifications';
import { useActiveBusiness } from '../hooks/useActiveBusiness';
import { spacing } from '../theme';

import { BusinessLogo } from './BusinessLogo';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The active business, which opens the business picker, and the bell, which opens the inbox. */
export function BusinessHeader() {
  const navigation = useNavigation();
  const business = useActiveBusiness();
  const hasUnread = useHasUnreadNotifications();

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${business.name}, switch place`}
        onPress={() => navigation.navigate('BusinessPicker')}
        style={[styles.row, styles.switcher]}
      >
        <BusinessLogo business={business} />
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <Text variant="headline" numberOfLines={1} style={styles.name}>
              {business.name}
            </Text>
            <Icon name="chevron-down" color="text" />
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {business.town}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="bell-outline"
        label={hasUnread ? 'Inbox, new messages' : 'Inbox'}
        hasBadge={hasUnread}
        onPress={() => navigation.navigate('Inbox')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  switcher: { flex: 1 },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flexShrink: 1 },
});
