import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** An integer between `min` and `max`, shown as `valueLabel` between a minus and a plus button. */
export function Stepper({ value, valueLabel, min, max, decrementLabel, incrementLabel, onChange }) {
  useAnnouncement(valueLabel);

  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="minus"
        label={decrementLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="display" align="center" style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton
        icon="plus"
        label={incrementLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
