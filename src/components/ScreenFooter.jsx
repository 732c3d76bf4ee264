import { View } from 'react-native';

import { useBottomInsets } from '../hooks/useBottomInsets';
import { createThemedStyles, sizes, spacing } from '../theme';

import { Text } from './Text';

/** Holds a screen's main action. `caption` gives its terms, or the reason that it is disabled. */
export function ScreenFooter({ caption, children }) {
  const styles = useStyles();
  const { barInset } = useBottomInsets();

  return (
    <View style={[styles.footer, { paddingBottom: barInset }]}>
      {children}
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.xs,
    paddingTop: spacing.m,
    paddingHorizontal: sizes.screenPadding,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
