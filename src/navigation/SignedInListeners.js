import { useActiveBusinessSync } from '../hooks/businesses/useActiveBusinessSync';
import { useResumePayment } from '../hooks/checkout/useResumePayment';
import { useLiveUpdates } from '../hooks/connection/useLiveUpdates';
import { useOfflinePrefetch } from '../hooks/connection/useOfflinePrefetch';
import { usePushMessages } from '../hooks/notifications/usePushMessages';

import { useNavigationRequests } from './useNavigationRequests';

/** Runs the subscriptions that last as long as the user is signed in. It renders nothing. */
export function SignedInListeners({ navigationRef }) {
  useActiveBusinessSync();
  useLiveUpdates();
  useOfflinePrefetch();
  // Before push, so that a notification that launched the app decides the screen.
  useResumePayment();
  usePushMessages();
  useNavigationRequests(navigationRef);
  return null;
}
