import { createEmitter } from './createEmitter';
import { getFakePermission, setFakePermissions } from './fakePhoneStore';

const POLL_INTERVAL_MS = 2_000;

/**
 * Creates a push service that delivers what the dev server records for its token. Beyond the real
 * service it has `pushToken`, and `openMessage`, which stands in for a tap on a notification.
 */
export function createFakePush(devApi) {
  const pushToken = `fake-push-token-${Date.now()}`;
  const receivedMessages = createEmitter();
  const openedMessages = createEmitter();
  let deliveredCount = 0;
  let pollTimer = null;

  async function deliverNewMessages() {
    const messages = await devApi.listPushMessages(pushToken);
    const newMessages = messages.reverse().slice(deliveredCount);
    deliveredCount = messages.length;
    newMessages.map(toPushMessage).forEach(receivedMessages.emit);
  }

  return {
    getPermission: async () => getFakePermission('push'),
    async requestPermission() {
      if (getFakePermission('push') === 'undetermined') {
        setFakePermissions({ push: 'granted' });
      }
      return getFakePermission('push');
    },
    async register() {
      // A poll fails while offline, and the next one catches up.
      pollTimer ??= setInterval(() => deliverNewMessages().catch(() => {}), POLL_INTERVAL_MS);
      return { platform: 'ios', pushToken };
    },
    async unregister() {
      clearInterval(pollTimer);
      pollTimer = null;
    },
    onMessage: receivedMessages.subscribe,
    onOpen: openedMessages.subscribe,

    pushToken,
    openMessage: (recordedMessage) => openedMessages.emit(toPushMessage(recordedMessage)),
  };
}

function toPushMessage({ title, body, data }) {
  return { ...data, title, body };
}
