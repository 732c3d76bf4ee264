import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { PayerControl } from './PayerControl';

export function CompanionCard({ session, companion, onEdit, onChangePaysOwn, onRemove }) {
  const { name, email, paysOwn } = companion;

  return (
    <Card>
      <View style={styles.row}>
        <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={styles.editButton}>
          <Avatar name={name} tone="info" />
          <View style={styles.texts}>
            <View style={styles.row}>
              <Text variant="headline" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Icon name="pencil-outline" size={16} color="textSecondary" />
            </View>
            <Text isVerbatim variant="caption" color="textSecondary" numberOfLines={1}>
              {email ?? 'Guest'}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="close" variant="plain" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      <PayerControl session={session} name={name} paysOwn={paysOwn} onChange={onChangePaysOwn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  editButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  texts: { flex: 1 },
  name: { flexShrink: 1 },
});
