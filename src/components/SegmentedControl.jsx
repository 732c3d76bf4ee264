import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A choice between two or three short options.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {{value: *, label: string, isDisabled?: boolean}[]} props.options
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.isDisabled && styles.disabledSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'link' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.minTouchTarget, padding: spacing.xxs },
  disabledSegment: { opacity: 0.4 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.s,
    borderRadius: radius.tile - spacing.xxs,
  },
  selectedThumb: { backgroundColor: colors.surfaceRaised, ...shadows.control },
}));
