import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'link', border: 'border' },
  danger: { background: 'errorContainer', foreground: 'onErrorContainer', border: 'errorBorder' },
  tonal: { background: 'accentContainer', foreground: 'onAccentContainer' },
  inverse: { background: 'paper', foreground: 'onPaper' },
};

const DISABLED_VARIANT = {
  background: 'surfaceVariant',
  foreground: 'textSecondary',
  border: 'border',
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {'regular'|'small'} [props.size]
 * @param {string} [props.icon]
 * @param {boolean} [props.isLoading] Shows progress and ignores presses.
 * @param {boolean} [props.isDisabled]
 */
export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const tokens = isDisabled && !isLoading ? DISABLED_VARIANT : VARIANTS[variant];
  const { background, foreground, border = background } = tokens;

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.controlHeight, borderRadius: radius.control },
  small: { minHeight: sizes.minTouchTarget, borderRadius: radius.tile },
  label: { flexShrink: 1 },
});
