import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * A notification's `title` and `body`, with the ids that the server sends as the message's data.
 *
 * @typedef {Partial<import('../api/httpClient').Schemas['Notification']>} PushMessage
 * @typedef {'granted' | 'denied' | 'undetermined'} PushPermission
 */

/** Matches `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'bookings';

/** Push messages through APNs and FCM. Each `on…` function returns one that unsubscribes. */
export const push = {
  /** @returns {Promise<PushPermission>} */
  async getPermission() {
    // Android 13 and later report a `status` of `denied` before the user has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
  },

  /** @returns {Promise<PushPermission>} */
  async requestPermission() {
    // Android shows the system prompt only after a channel exists.
    await createAndroidChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  /** @returns {Promise<{platform: 'ios' | 'android', pushToken: string}>} */
  async register() {
    await createAndroidChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, pushToken: data };
  },

  /** Removes the delivered notifications and invalidates the push token. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /** @param {(message: PushMessage) => void} handler Receives messages while the app is open. */
  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(toPushMessage(notification)),
    );
    return () => subscription.remove();
  },

  /** @param {(message: PushMessage) => void} handler Receives taps, the launching one included. */
  onOpen(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Bookings and payments',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toPushMessage({ request: { content, trigger } }) {
  // The custom keys of an APNs message are at the top level of its payload.
  const data = Platform.OS === 'ios' ? trigger.payload : content.data;
  return { ...data, title: content.title, body: content.body };
}
