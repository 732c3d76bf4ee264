import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Brightens the display while the user can see the calling component's screen. */
export function useRaisedBrightness() {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) {
      return undefined;
    }
    brightness.raise();
    return () => {
      brightness.restore();
    };
  }, [brightness, isFocused, isForeground]);
}
