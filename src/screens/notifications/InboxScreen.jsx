import { useEffect } from 'react';

import { EmptyView } from '../../components/EmptyView';
import { InboxItem } from '../../components/notifications/InboxItem';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useBusinesses } from '../../hooks/businesses/useBusinesses';
import {
  useHasUnreadNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useServerTime } from '../../hooks/useServerTime';

/** Waits until the user leaves, so that new notifications stay marked while they are being read. */
function useMarkReadOnLeave(navigation) {
  const hasUnread = useHasUnreadNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(() => {
    if (!hasUnread) {
      return undefined;
    }
    const removeBlurListener = navigation.addListener('blur', () => markRead());
    const removeCloseListener = navigation.addListener('beforeRemove', () => markRead());
    return () => {
      removeBlurListener();
      removeCloseListener();
    };
  }, [navigation, hasUnread, markRead]);
}

export function InboxScreen({ navigation }) {
  const notificationsQuery = useNotifications();
  const { data: businesses } = useBusinesses();
  const openNotification = useOpenNotification();
  const now = useServerTime();
  useMarkReadOnLeave(navigation);

  function renderItem({ item: notification }) {
    const business = businesses?.find(({ id }) => id === notification.businessId);
    return (
      <InboxItem
        notification={notification}
        businessName={business?.name}
        now={now}
        onPress={business && (() => openNotification(notification))}
      />
    );
  }

  return (
    <Screen header={<TitleBar title="Inbox" />} isScrollable={false}>
      <QueryList
        query={notificationsQuery}
        items={notificationsQuery.data}
        renderItem={renderItem}
        empty={
          <EmptyView
            icon="bell-outline"
            title="No messages yet"
            message="Confirmations, reminders and changes from all your places arrive here."
            actionLabel="Notification settings"
            onAction={() => navigation.navigate('AccountSettings')}
          />
        }
      />
    </Screen>
  );
}
