import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE } from '../hooks/useFontScale';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  textStyles,
  useTheme,
  verbatimTextStyle,
} from '../theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

/**
 * A labelled text input with its `error` or `hint` below. Other props, `ref` included, go to the
 * input. Inside a `Sheet` it keeps the sheet above the keyboard.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] Leaves the label to screen readers, as in a search field.
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.trailing]
 */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="link">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          inputProps.readOnly && styles.readOnlyFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.controlHeight,
    paddingHorizontal: spacing.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // The smaller padding offsets the wider border, so that the text does not move on focus.
  focusedFrame: { borderWidth: 2, borderColor: colors.control, paddingHorizontal: spacing.m - 1 },
  invalidFrame: { borderColor: colors.onErrorContainer },
  readOnlyFrame: { borderColor: colors.border, backgroundColor: colors.surfaceVariant },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.s,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    ...verbatimTextStyle,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
}));
