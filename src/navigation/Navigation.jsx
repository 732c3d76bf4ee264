import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';

import { BannerHost } from '../components/notifications/BannerHost';
import { SheetUnderlay } from '../components/SheetUnderlay';
import { useAuthStore } from '../stores/authStore';
import { useNavigationColors } from '../theme';

import { RootNavigator } from './RootNavigator';
import { SignedInListeners } from './SignedInListeners';
import { useDeepLinks } from './useDeepLinks';

export function Navigation() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationColors();
  const userId = useAuthStore((state) => state.credentials?.userId);
  useDeepLinks();

  return (
    // The key discards the screens and sheets of one user before the next can see them.
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <RootNavigator isSignedIn={Boolean(userId)} />
        </SheetUnderlay>
        {userId && <SignedInListeners navigationRef={navigationRef} />}
      </BottomSheetModalProvider>
      {userId && <BannerHost />}
    </NavigationContainer>
  );
}
