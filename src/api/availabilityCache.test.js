import { QueryClient } from '@tanstack/react-query';

import { createSession } from '../../test/factories';

import { applyAvailabilityEvent } from './availabilityCache';

const QUERY_KEY = ['sessions', 'day'];

function createCache(data) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(QUERY_KEY, data, { updatedAt: 1000 });
  return queryClient;
}

function applyEvent(queryClient) {
  applyAvailabilityEvent(queryClient, ['sessions'], {
    sessionId: 'session-1',
    revision: 2,
    remainingCapacity: 7,
    bookedCount: 5,
  });
}

it('updates the session in a list', () => {
  const queryClient = createCache({ items: [createSession(), createSession({ id: 'session-2' })] });

  applyEvent(queryClient);

  expect(queryClient.getQueryData(QUERY_KEY).items).toMatchObject([
    { remainingCapacity: 7 },
    { remainingCapacity: 8 },
  ]);
});

it('updates a single session', () => {
  const queryClient = createCache(createSession());

  applyEvent(queryClient);

  expect(queryClient.getQueryData(QUERY_KEY)).toMatchObject({
    remainingCapacity: 7,
    bookedCount: 5,
  });
});

it('ignores an event that is older than the cached session', () => {
  const queryClient = createCache(createSession({ revision: 3, remainingCapacity: 6 }));

  applyEvent(queryClient);

  expect(queryClient.getQueryData(QUERY_KEY).remainingCapacity).toBe(6);
});

it('keeps the time of the last fetch', () => {
  const queryClient = createCache(createSession());

  applyEvent(queryClient);

  expect(queryClient.getQueryState(QUERY_KEY).dataUpdatedAt).toBe(1000);
});

it('leaves an invalidated query invalidated', async () => {
  const queryClient = createCache(createSession());
  await queryClient.invalidateQueries();

  applyEvent(queryClient);

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});

it('corrects an older response that arrives after the event', async () => {
  const queryClient = new QueryClient();
  const response = queryClient.fetchQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => createSession(),
  });

  applyEvent(queryClient);
  await response;

  expect(queryClient.getQueryData(QUERY_KEY).remainingCapacity).toBe(7);
});
