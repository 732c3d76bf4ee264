import { TextInput } from 'react-native';

import { startAuthSession } from '../src/hooks/auth/useAuthSession';
import { dismissBanner, useBannerStore } from '../src/stores/bannerStore';

import { browserServices } from './browser/browserServices';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { setFakePermissions, useFakePhoneStore } from './fakes/fakePhoneStore';

// BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Playwright sets this. A banner is dismissed before it renders, so its text matches no locator.
if (window.shouldDismissBanners) {
  useBannerStore.subscribe(({ queue }) => queue.forEach(({ id }) => dismissBanner(id)));
}

loadCanvasKit().then(() => {
  // Skia reads the CanvasKit global while the app is being imported.
  const { registerDevApp } = require('./registerDevApp');
  const services = registerDevApp({
    apiHostname: window.location.hostname,
    deviceServices: browserServices,
    hasDevTools: !new URLSearchParams(window.location.search).has('hideDevTools'),
  });

  // For Playwright.
  window.passfoldDev = {
    getPhoneCalls: () => useFakePhoneStore.getState().calls,
    setPermissions: setFakePermissions,
    signIn: (authSession) => startAuthSession(services, authSession),
  };
});
