import { waitFor } from '@testing-library/react-native';

import { NETWORK_ERROR, TIMEOUT } from '../../test/fakeServer';
import { renderAppHook } from '../../test/renderAppHook';

import { useAccount } from './account/useAccount';
import { useIsOnline } from './useIsOnline';

function useConnectionState() {
  const { error, isSuccess, refetch } = useAccount();
  return { error, isSuccess, refetch, isOnline: useIsOnline() };
}

it('is false while the phone has no network', async () => {
  const { result, phone } = await renderAppHook(useIsOnline);

  await phone.setIsConnected(false);

  expect(result.current).toBe(false);
});

it('becomes false when a request finds the server unreachable', async () => {
  const { result, server } = await renderAppHook(useConnectionState);
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  server.setIsReachable(false);

  result.current.refetch();

  await waitFor(() => expect(result.current.isOnline).toBe(false));
});

it('is false behind a captive portal', async () => {
  const { result } = await renderAppHook(useIsOnline, {
    routes: { 'GET /healthz': '<html>Log in to Wi-Fi</html>' },
  });

  await waitFor(() => expect(result.current).toBe(false));
});

it('stays true when only one route times out', async () => {
  const { result } = await renderAppHook(useConnectionState, {
    routes: { 'GET /account': TIMEOUT },
  });

  await waitFor(() => expect(result.current.error?.code).toBe('timeout'));

  expect(result.current.isOnline).toBe(true);
});

it('recovers by itself when the server is back', async () => {
  const { result, server } = await renderAppHook(useIsOnline, {
    routes: { 'GET /healthz': NETWORK_ERROR },
  });
  await waitFor(() => expect(result.current).toBe(false));

  server.setRoute('GET /healthz', { status: 'ok' });

  await waitFor(() => expect(result.current).toBe(true));
});
