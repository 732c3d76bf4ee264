import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Earlier companions, each of whom one tap adds to the party. */
export function CompanionSuggestions({ companions, onAdd }) {
  const styles = useStyles();
  if (companions.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title="Came with you before" />
      <View style={styles.chips}>
        {companions.map((companion) => (
          <Touchable
            key={companion.email ?? companion.name}
            aria-label={`Add ${companion.name}`}
            onPress={() => onAdd(companion)}
            style={styles.chip}
          >
            <Avatar name={companion.name} tone="info" size={32} />
            <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
              {companion.name}
            </Text>
            <Icon name="plus" size={18} color="link" />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.minTouchTarget,
    paddingLeft: 5,
    paddingRight: spacing.s,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  name: { flexShrink: 1 },
}));
