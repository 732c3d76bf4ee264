import { createThemedStyles, radius, spacing } from '../theme';

import { AmountRow } from './AmountRow';

/** The tinted last line of a list of amounts. */
export function TotalRow({ label, value }) {
  const styles = useStyles();

  return (
    <AmountRow
      label={label}
      value={value}
      variant="headline"
      color="onAccentContainer"
      style={styles.total}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  total: {
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.tile,
    backgroundColor: colors.accentContainer,
  },
}));
