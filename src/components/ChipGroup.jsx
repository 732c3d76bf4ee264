import { ScrollView } from 'react-native-gesture-handler';

import { createThemedStyles, radius, sizes, spacing } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A single choice as a row of chips. It extends over its parent's screen padding, so that the chips
 * scroll from edge to edge.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {{value: *, label: string}[]} props.options
 */
export function ChipGroup({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && styles.selectedChip]}
        >
          <Text variant="captionStrong" color={option.value === value ? 'onBrand' : 'text'}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenPadding },
  chips: { gap: spacing.xs, paddingHorizontal: sizes.screenPadding },
  chip: {
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.m,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
