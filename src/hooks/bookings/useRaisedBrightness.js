import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

/** Brightens the display while the user can see the calling component's screen. */
export function useRaisedBrightness() {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    brightness.raise();
    return () => {
      brightness.restore();
    };
  }, [brightness, isFocused, isAppActive]);
}
