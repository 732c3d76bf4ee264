import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// iOS changes the system's level, so the level before `raise` is kept here. Android overrides the
// level for this app's window alone.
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
  if (Platform.OS === 'ios') {
    originalLevel ??= await Brightness.getBrightnessAsync();
  }
  await Brightness.setBrightnessAsync(1);
}

async function restoreLevel() {
  if (Platform.OS === 'android') {
    await Brightness.restoreSystemBrightnessAsync();
  } else if (originalLevel !== null) {
    await Brightness.setBrightnessAsync(originalLevel);
    originalLevel = null;
  }
}
