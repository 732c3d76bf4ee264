import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const TEXTS = { title: 'A place opened up', body: 'Claim it by 10:05.' };
const DATA = { id: 'notification-1', businessId: 'business-1', waitlistEntryId: 'entry-1' };

const NATIVE_NOTIFICATION = {
  request: Platform.select({
    ios: { content: TEXTS, trigger: { payload: DATA } },
    android: { content: { ...TEXTS, data: DATA }, trigger: {} },
  }),
};

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, nativePermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);

  expect(await push.getPermission()).toBe(expected);
});

it('reports a refused system prompt as denied', async () => {
  expect(await push.requestPermission()).toBe('denied');
});

it('registers with the native device token', async () => {
  expect(await push.register()).toEqual({ platform: 'android', pushToken: 'fcm-token' });
});

it('removes the delivered notifications and the token on unregister', async () => {
  await push.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('delivers a received message with its data', () => {
  const handler = jest.fn();
  push.onMessage(handler);
  const [nativeListener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  nativeListener(NATIVE_NOTIFICATION);

  expect(handler).toHaveBeenCalledWith({ ...TEXTS, ...DATA });
});

it('delivers the tap that launched the app and then forgets it', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: NATIVE_NOTIFICATION,
  });

  push.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ ...TEXTS, ...DATA });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
