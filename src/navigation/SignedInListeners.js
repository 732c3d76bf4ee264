import { useNavigationRequests } from './useNavigationRequests';
import { useActiveBusinessSync } from '../hooks/useActiveBusinessSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { usePushMessages } from '../hooks/usePushMessages';
import { useResumePayment } from '../hooks/useResumePayment';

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
