import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { requestNavigation } from '../stores/navigationStore';

const PAYMENT_LINK_PATTERN = /\/pay\/([\w-]+)/;

/** Opens `passfold://pay/<token>` on the Pay screen, after sign-in if necessary. */
export function useDeepLinks() {
  const { links } = useServices();

  useEffect(() => links.onOpen(openUrl), [links]);
}

/** Returns the route of the first payment link in `text`, if there is one. */
export function findPaymentLinkRoute(text) {
  const token = text.match(PAYMENT_LINK_PATTERN)?.[1];
  return token && { name: 'Pay', params: { token } };
}

function openUrl(url) {
  const route = findPaymentLinkRoute(url);
  if (route) {
    requestNavigation({ route });
  }
}
