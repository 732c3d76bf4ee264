import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { Text } from './Text';

const TITLE_COLORS = { overline: 'onAccentContainer', title: 'text' };

/**
 * The heading of a group of cards.
 *
 * @param {object} props
 * @param {'overline'|'title'} [props.variant]
 * @param {import('react').ReactNode} [props.trailing] A link or a control.
 */
export function SectionHeading({ title, variant = 'overline', trailing, style }) {
  return (
    <View style={[styles.heading, !trailing && styles.spaced, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        color={TITLE_COLORS[variant]}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.s },
  spaced: { paddingTop: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
