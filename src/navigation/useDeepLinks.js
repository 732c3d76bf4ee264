import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import { requestNavigation } from '../stores/navigationStore';

const PAYMENT_LINK_PATTERN = /\/pay\/([\w-]+)/;

/** Opens `passfold://pay/<token>` on the Pay screen, after sign-in if necessary. */
export function useDeepLinks() {
  const { links } = useServices();

  useEffect(() => links.onOpen(openUrl), [links]);
}

function openUrl(url) {
  const token = url.match(PAYMENT_LINK_PATTERN)?.[1];
  if (token) {
    requestNavigation({ route: { name: 'Pay', params: { token } } });
  }
}
