import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { pluralize } from '../../utils/text';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** Chooses the party size of a waitlist entry, from 1 to `maxValue`. */
export function PartySizeStepper({ value, maxValue, onChange }) {
  const title = `Wait for ${pluralize(value, 'place')}`;
  useAnnouncement(title);

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={value === 1 ? 'Just you' : 'Add names when it’s your turn'}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="minus"
              label="One place fewer"
              isDisabled={value <= 1}
              onPress={() => onChange(value - 1)}
            />
            <IconButton
              icon="plus"
              label="One more place"
              isDisabled={value >= maxValue}
              onPress={() => onChange(value + 1)}
            />
          </View>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
