import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { requestNavigation } from '../../stores/navigationStore';
import { getOpenPaymentRoute, setOpenPaymentRoute } from '../../stores/openPaymentStore';
import { useActiveBusinessId } from '../useActiveBusiness';

/** While `isPaymentOpen`, marks the current screen as the one to reopen after a restart. */
export function useResumableRoute(isPaymentOpen) {
  const businessId = useActiveBusinessId();
  const navigation = useNavigation();
  const { name, params } = useRoute();

  useEffect(() => {
    setOpenPaymentRoute(businessId, isPaymentOpen ? { name, params } : null);
    // Unmounting must keep the route, because Android also unmounts an app that it closes.
    return navigation.addListener('beforeRemove', () => setOpenPaymentRoute(businessId, null));
  }, [businessId, isPaymentOpen, name, navigation, params]);
}

/** Reopens the screen of the active business's payment whose result the user has not seen. */
export function useResumePayment() {
  const businessId = useActiveBusinessId();

  useEffect(() => {
    const route = getOpenPaymentRoute(businessId);
    if (route) {
      requestNavigation({ route });
    }
  }, [businessId]);
}
