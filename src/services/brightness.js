import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

/** Resolves to the level before `raise`, once the screen is at full brightness. */
let originalLevelPromise = null;

async function setFullBrightness() {
  const originalLevel = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return originalLevel;
}

/** Brightens the screen for a scanner. Both functions are idempotent. */
export const brightness = {
  async raise() {
    originalLevelPromise ??= setFullBrightness();
    await originalLevelPromise;
  },

  async restore() {
    const pendingLevel = originalLevelPromise;
    if (!pendingLevel) {
      return;
    }
    originalLevelPromise = null;
    const originalLevel = await pendingLevel;
    // Android overrides the level for this app's window alone; iOS changes the system's level.
    if (Platform.OS === 'android') {
      await Brightness.restoreSystemBrightnessAsync();
    } else {
      await Brightness.setBrightnessAsync(originalLevel);
    }
  },
};
