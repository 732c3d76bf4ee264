import { recordServerTime } from '../../src/stores/clockStore';

/** Advances the server's clock, and the app's countdowns with it. */
export async function advanceClock(devApi, durationMs) {
  const { now } = await devApi.advanceClock(Math.max(0, Math.ceil(durationMs / 1000)));
  recordServerTime(Date.parse(now));
}
