import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALE } from '../hooks/useFontScale';
import { textStyles, useTheme, verbatimTextStyle } from '../theme';

// Large styles scale less, as the system's own titles do, so that a word still fits on a line.
const MAX_FONT_SCALE_BY_VARIANT = { amount: 1.2, display: 1.4, title: 1.6 };

/**
 * Text in one of the theme's styles.
 *
 * @param {object} props
 * @param {keyof typeof textStyles} [props.variant]
 * @param {string} [props.color] The name of a colour token.
 * @param {'left'|'center'|'right'} [props.align]
 * @param {boolean} [props.isVerbatim] For an email, whose characters the font must not substitute.
 */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isVerbatim = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isVerbatim && verbatimTextStyle,
        style,
      ]}
      {...textProps}
    />
  );
}
