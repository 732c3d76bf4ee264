import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { createEmitter } from '../dev/fakes/createEmitter';

/**
 * Returns the phone's services as Jest mocks, and `phone`, whose functions raise their events.
 *
 * @param {object} state
 * @param {import('../src/stores/authStore').Credentials | null} state.credentials
 * @param {boolean} state.isConnected
 */
export function createMockServices({ credentials, isConnected }) {
  const state = { credentials, isConnected };
  const connectivityChanges = createEmitter();
  const openedUrls = createEmitter();
  const receivedMessages = createEmitter();
  const openedMessages = createEmitter();

  const services = {
    brightness: { raise: createAsyncMock(), restore: createAsyncMock() },
    calendar: { addEvent: createAsyncMock('added') },
    connectivity: {
      onChange(handler) {
        handler(state.isConnected);
        return connectivityChanges.subscribe(handler);
      },
    },
    haptics: {
      notifySuccess: createAsyncMock(),
      notifyError: createAsyncMock(),
    },
    links: { onOpen: openedUrls.subscribe, openSettings: createAsyncMock() },
    push: {
      getPermission: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('granted'),
      register: createAsyncMock({ platform: 'ios', pushToken: 'push-token' }),
      unregister: createAsyncMock(),
      onMessage: receivedMessages.subscribe,
      onOpen: openedMessages.subscribe,
    },
    screenReader: { isEnabled: createAsyncMock(false) },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock(), deleteFiles: jest.fn() },
    tokenStorage: {
      load: async () => state.credentials,
      async save(newCredentials) {
        state.credentials = newCredentials;
      },
      async clear() {
        state.credentials = null;
      },
    },
    WebView: (props) => <View testID="web-view" {...props} />,
  };

  const emitEvent = (emitter, value) => act(async () => emitter.emit(value));
  const phone = {
    setIsConnected(value) {
      state.isConnected = value;
      return emitEvent(connectivityChanges, value);
    },
    openUrl: (url) => emitEvent(openedUrls, url),
    receivePushMessage: (message) => emitEvent(receivedMessages, message),
    openPushMessage: (message) => emitEvent(openedMessages, message),
  };

  return { services, phone };
}

function createAsyncMock(value) {
  return jest.fn().mockResolvedValue(value);
}
