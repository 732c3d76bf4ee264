import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { PayerControl } from './PayerControl';

export function CompanionCard({ session, companion, onEdit, onChangePaysOwn, onRemove }) {
  const { name, email, paysOwn } = companion;

  return (
    <Card>
      <View style={styles.header}>
        <ListRow
          aria-label={`Edit ${name}`}
          leading={<Avatar name={name} tone="info" />}
          title={name}
          subtitle={email ?? 'Guest'}
          actionLabel="Edit"
          onPress={onEdit}
          style={styles.row}
        />
        <IconButton icon="close" variant="plain" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      <PayerControl session={session} name={name} paysOwn={paysOwn} onChange={onChangePaysOwn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  row: { flex: 1, minHeight: sizes.minTouchTarget, paddingVertical: 0 },
});
