import { View } from 'react-native';

import { createThemedStyles, radius, sizes } from '../theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outlined: 'link', plain: 'textSecondary' };

/**
 * A round button that shows only an icon.
 *
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {'outlined'|'plain'} [props.variant] `plain` has no circle, for the end of a row.
 * @param {boolean} [props.hasBadge] Shows a dot.
 */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  hasBadge = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  // Aligns the glyph, and not its touch target, with the end of the row.
  plain: { marginRight: -10 },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 15,
    height: 15,
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
