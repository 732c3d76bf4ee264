import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useClockStore } from '../stores/clockStore';

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs = 30_000) {
  const skewMs = useClockStore((state) => state.skewMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const updatePhoneTime = () => setPhoneTime(Date.now());
    const timer = setInterval(updatePhoneTime, intervalMs);
    // Timers do not run in the background.
    const unsubscribe = focusManager.subscribe(updatePhoneTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return phoneTime + skewMs;
}
