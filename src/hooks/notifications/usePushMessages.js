import { useEffect, useEffectEvent } from 'react';

import { registerDevice } from '../../api/notifications';
import { showBanner } from '../../stores/bannerStore';
import { useApiScopes } from '../useApiScopes';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

/** Registers the phone once push is allowed, shows messages as banners and opens tapped ones. */
export function usePushMessages() {
  const { push } = useServices();
  const { http } = useApiScopes().user;
  const { status } = usePushPermission();
  const isOnline = useIsOnline();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => {
    if (status === 'granted' && isOnline) {
      // After a failure, banners carry the changes until the next launch or reconnection retries.
      push
        .register()
        .then((device) => registerDevice(http, device))
        .catch(() => {});
    }
  }, [http, isOnline, push, status]);

  useEffect(() => push.onMessage(showBanner), [push]);

  useEffect(() => push.onOpen((message) => openNotification(message)), [push]);
}
