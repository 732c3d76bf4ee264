import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

/** The argument for `useFonts`. Each weight is a family, because Android ignores `fontWeight`. */
export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const medium = 'PlusJakartaSans_500Medium';
const bold = 'PlusJakartaSans_700Bold';
const extraBold = 'PlusJakartaSans_800ExtraBold';

export const textStyles = {
  amount: { fontFamily: extraBold, fontSize: 46, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
};

/**
 * For emails and typed text. After a proportional digit the font draws "x" as "×", and React Native
 * cannot turn that feature off. It does not apply to tabular digits.
 */
export const verbatimTextStyle = { fontVariant: ['tabular-nums'] };
