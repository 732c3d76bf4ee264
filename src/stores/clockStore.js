import { create } from 'zustand';

/** A smaller difference is network latency, and following it would make countdowns stutter. */
const SKEW_TOLERANCE_MS = 2_000;

/** `skewMs` is the server's clock minus the phone's. */
export const useClockStore = create(() => ({ skewMs: 0 }));

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime() {
  return Date.now() + useClockStore.getState().skewMs;
}

export function recordServerTime(serverTimeMs) {
  if (Math.abs(serverTimeMs - getServerTime()) > SKEW_TOLERANCE_MS) {
    useClockStore.setState({ skewMs: serverTimeMs - Date.now() });
  }
}
