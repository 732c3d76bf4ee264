import { createFakeServer } from '../../test/fakeServer';

import { openLiveConnection } from './liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  Math.random.mockRestore();
  jest.useRealTimers();
});

async function connect() {
  const server = createFakeServer({});
  const close = openLiveConnection({
    server,
    token: 'auth-token',
    businessId: 'business-1',
    onEvent: () => {},
    onDisconnect: () => {},
  });
  await jest.runAllTimersAsync();
  return { server, close };
}

async function measureReconnectSeconds(server) {
  const closeTime = Date.now();
  await server.closeSockets();
  await jest.runAllTimersAsync();
  return (Date.now() - closeTime) / 1000;
}

it('authenticates in its first message, not in the URL', async () => {
  const { server } = await connect();

  expect(server.getOpenSockets()).toMatchObject([
    {
      url: 'wss://api.passfold.test/ws',
      sentMessages: [{ token: 'auth-token', businessId: 'business-1' }],
    },
  ]);
});

it('doubles the reconnection delay up to 30 seconds', async () => {
  const { server } = await connect();

  for (const expected of [1, 2, 4, 8, 16, 30, 30]) {
    expect(await measureReconnectSeconds(server)).toBe(expected);
  }
});

it('resets the delay once a connection is ready', async () => {
  const { server } = await connect();
  await measureReconnectSeconds(server);

  await server.sendLiveEvent({ type: 'ready' });

  expect(await measureReconnectSeconds(server)).toBe(1);
});

it.each([4401, 4403])('stays closed after close code %d', async (code) => {
  const { server } = await connect();

  await server.closeSockets(code);
  await jest.runAllTimersAsync();

  expect(server.getOpenSockets()).toEqual([]);
});

it('cancels a pending reconnection when it is closed', async () => {
  const { server, close } = await connect();
  await server.closeSockets();

  close();
  await jest.runAllTimersAsync();

  expect(server.getOpenSockets()).toEqual([]);
});
