import { useNotificationPrefs } from '../../hooks/notifications/useNotifications';
import { QueryFallback } from '../QueryFallback';
import { SectionHeading } from '../SectionHeading';

import { NotificationToggles } from './NotificationToggles';
import { PushPermissionNotice } from './PushPermissionNotice';

/** The notification part of Settings. */
export function NotificationSection() {
  const prefsQuery = useNotificationPrefs();

  return (
    <>
      <SectionHeading title="Notifications" />
      <PushPermissionNotice />
      {prefsQuery.data ? (
        <NotificationToggles savedPrefs={prefsQuery.data} />
      ) : (
        <QueryFallback query={prefsQuery} />
      )}
    </>
  );
}
