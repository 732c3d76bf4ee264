import { act } from '@testing-library/react-native';

const ABNORMAL_CLOSE_CODE = 1006;

/** Returns a `WebSocket` class, and the functions that play the server's side of its connections. */
export function createFakeWebSocket(isServerReachable) {
  const openSockets = new Set();

  class FakeWebSocket {
    sentMessages = [];

    constructor(url) {
      this.url = url;
      if (isServerReachable()) {
        openSockets.add(this);
        Promise.resolve().then(() => this.onopen());
      }
    }

    send(message) {
      this.sentMessages.push(JSON.parse(message));
    }

    close(code) {
      openSockets.delete(this);
      this.onclose?.({ code });
    }
  }

  const getOpenSockets = () => [...openSockets];
  const forEachOpenSocket = (callback) => act(async () => getOpenSockets().forEach(callback));

  return {
    WebSocket: FakeWebSocket,
    getOpenSockets,
    sendLiveEvent: (...events) =>
      forEachOpenSocket((socket) =>
        events.forEach((event) => socket.onmessage({ data: JSON.stringify(event) })),
      ),
    closeSockets: (code = ABNORMAL_CLOSE_CODE) => forEachOpenSocket((socket) => socket.close(code)),
  };
}
