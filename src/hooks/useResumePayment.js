import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { requestNavigation } from '../stores/navigationStore';
import { getOpenPaymentRoute, setOpenPaymentRoute } from '../stores/openPaymentStore';

/** While `isPaymentOpen`, marks the current screen as the one to reopen after a restart. */
export function useResumableRoute(isPaymentOpen) {
  const { name, params } = useRoute();

  useEffect(() => {
    if (isPaymentOpen) {
      setOpenPaymentRoute({ name, params });
      return () => setOpenPaymentRoute(null);
    }
  }, [isPaymentOpen, name, params]);
}

/** Reopens the screen of a payment whose result the user had not seen when the app stopped. */
export function useResumePayment() {
  useEffect(() => {
    const route = getOpenPaymentRoute();
    if (route) {
      setOpenPaymentRoute(null);
      requestNavigation({ route });
    }
  }, []);
}
