import { isRunningInExpoGo } from 'expo';
import { TurboModuleRegistry } from 'react-native';

import { phoneServices } from '../src/services/phoneServices';

import { fakeCalendar } from './fakes/fakeCalendar';
import { registerDevApp } from './registerDevApp';

const bundleUrl = TurboModuleRegistry.getEnforcing('SourceCode').getConstants().scriptURL;

registerDevApp({
  // The machine that serves the bundle also runs the dev server.
  apiHostname: new URL(bundleUrl).hostname,
  // Expo Go does not contain expo-calendar's native module.
  deviceServices: isRunningInExpoGo()
    ? { ...phoneServices, calendar: fakeCalendar }
    : phoneServices,
  hasDevTools: true,
});
