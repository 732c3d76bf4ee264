import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True on a small phone, where a screen tightens its layout to keep its main content in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
