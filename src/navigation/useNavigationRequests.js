import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { clearNavigationRequest, useNavigationStore } from '../stores/navigationStore';

/** Carries out `requestNavigation` after the render that registers the requested screen. */
export function useNavigationRequests(navigationRef) {
  const request = useNavigationStore((state) => state.request);
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    if (request) {
      clearNavigationRequest();
      dismissSheets();
      dispatchRequest(navigationRef, request);
    }
  }, [dismissSheets, navigationRef, request]);
}

function dispatchRequest(navigationRef, { route, shouldReset }) {
  if (shouldReset) {
    navigationRef.reset({ routes: route ? [{ name: 'Tabs' }, route] : [{ name: 'Tabs' }] });
    return;
  }
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute.name !== route.name || !shallow(currentRoute.params, route.params)) {
    // `navigate` would reuse a screen of the same name, with the state of its previous record.
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
