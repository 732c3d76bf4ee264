import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Returns `[width, onLayout]` for a view. Until its first layout the width is the window's less
 * `estimatedInset`, so that on a phone the first frame is already right.
 */
export function useMeasuredWidth(estimatedInset = 0) {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - estimatedInset);

  function handleLayout({ nativeEvent: { layout } }) {
    // A view on a hidden screen measures 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [width, handleLayout];
}
