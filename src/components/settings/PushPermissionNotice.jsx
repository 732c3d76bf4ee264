import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { Notice } from '../Notice';

/** Says how to allow push notifications. It renders nothing once they are allowed. */
export function PushPermissionNotice() {
  const { status, request, openSettings } = usePushPermission();

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Push notifications are off"
        message="You’ll still see banners in the app. To hear while it’s closed, allow notifications for Passfold on your phone."
        actionLabel="Open phone settings"
        onAction={() => openSettings()}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        message="Hear about changes while the app is closed."
        actionLabel="Allow push notifications"
        onAction={request}
      />
    );
  }
  return null;
}
