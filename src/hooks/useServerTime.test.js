import { waitFor } from '@testing-library/react-native';

import { renderAppHook } from '../../test/renderAppHook';

import { useApiScopes } from './useApiScopes';
import { useServerTime } from './useServerTime';

it('follows the clock in the server’s responses', async () => {
  const { result, server } = await renderAppHook(() => ({
    now: useServerTime(),
    http: useApiScopes().user.http,
  }));
  server.setTime('2031-05-05T12:00:30Z');

  await result.current.http.get('/account');

  await waitFor(() =>
    expect(new Date(result.current.now).toISOString()).toMatch('2031-05-05T12:00'),
  );
});

it('advances at the given interval', async () => {
  const { result } = await renderAppHook(() => useServerTime(10));
  const firstTime = result.current;

  await waitFor(() => expect(result.current).toBeGreaterThan(firstTime));
});
