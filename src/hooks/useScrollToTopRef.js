import { useEffect, useRef } from 'react';

/** Returns a ref for a `Screen`, which scrolls to its top each time `shouldScroll` becomes true. */
export function useScrollToTopRef(shouldScroll) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (shouldScroll) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [shouldScroll]);

  return scrollViewRef;
}
