import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

/** The level before `raise`, or null while the screen is not raised. */
let originalLevel = null;
let lastChange = Promise.resolve();

/** Brightens the screen for a scanner. Both functions are idempotent. */
export const brightness = {
  raise: () => enqueueChange(raiseLevel),
  restore: () => enqueueChange(restoreLevel),
};

/** A `raise` that overtook a `restore` would read full brightness as the original level. */
function enqueueChange(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

async function raiseLevel() {
  originalLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreLevel() {
  if (originalLevel === null) {
    return;
  }
  // Android overrides the level for this app's window alone; iOS changes the system's level.
  if (Platform.OS === 'android') {
    await Brightness.restoreSystemBrightnessAsync();
  } else {
    await Brightness.setBrightnessAsync(originalLevel);
  }
  originalLevel = null;
}
