import { useWindowDimensions } from 'react-native';

/** The `maxFontSizeMultiplier` of the app's text. The largest iOS setting asks for 3.57. */
export const MAX_FONT_SCALE = 2;

/** Returns the factor by which the app's text is enlarged, for widths that must hold text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
