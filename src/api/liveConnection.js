/** @import { Schemas } from './httpClient' */

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The server's close codes for an invalid token and for a business that is not linked. */
const REJECTION_CLOSE_CODES = [4401, 4403];

/**
 * Opens the WebSocket, and reopens it with exponential backoff until the server rejects it. Each
 * connection starts with a `ready` event.
 *
 * @param {object} options
 * @param {import('../services/ServicesContext').Server} options.server
 * @param {string} options.token
 * @param {string} [options.businessId]
 * @param {(event: Schemas['LiveEvent']) => void} options.onEvent
 * @param {(reason: {isRejected: boolean}) => void} options.onDisconnect
 * @returns {() => void} Closes the connection and stops reconnecting.
 */
export function openLiveConnection({ server, token, businessId, onEvent, onDisconnect }) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    socket = new server.WebSocket(`${server.url.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ token, businessId }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function handleMessage({ data }) {
    failureCount = 0;
    onEvent(JSON.parse(data));
  }

  function handleClose({ code }) {
    const isRejected = REJECTION_CLOSE_CODES.includes(code);
    if (!isRejected) {
      reconnectTimer = setTimeout(connect, getReconnectDelay(failureCount));
      failureCount += 1;
    }
    onDisconnect({ isRejected });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

/** The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelay(failureCount) {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
