import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';

import { Touchable } from './Touchable';

/** A padded surface that spaces its children. With `onPress` the whole card is a button. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
}));
