import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from './queryPersistence';

function createCache(queries) {
  const queryClient = new QueryClient();
  for (const { name, persistence, data = 'data', updatedAt } of queries) {
    queryClient.setQueryDefaults([name], { meta: { persistence } });
    queryClient.setQueryData([name], data, { updatedAt });
  }
  return queryClient;
}

async function saveAndRestore(queryClient) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });
  return restoredClient;
}

function getQueryNames(queryClient) {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey[0]);
}

it('stores only the queries that opt in', async () => {
  const cache = createCache([{ name: 'home', persistence: 'always' }, { name: 'cards' }]);

  expect(getQueryNames(await saveAndRestore(cache))).toEqual(['home']);
});

it('keeps a query through a launch that does not use it', async () => {
  const cache = await saveAndRestore(createCache([{ name: 'home', persistence: 'always' }]));

  expect(getQueryNames(await saveAndRestore(cache))).toEqual(['home']);
});

it('drops the oldest recent query at the size limit', async () => {
  const data = 'x'.repeat(400_000);
  const cache = createCache([
    { name: 'home', persistence: 'always', data, updatedAt: 1 },
    { name: 'monday', persistence: 'recent', data, updatedAt: 2 },
    { name: 'tuesday', persistence: 'recent', data, updatedAt: 3 },
  ]);

  expect(getQueryNames(await saveAndRestore(cache))).toEqual(['home', 'tuesday']);
});

it('keeps the data of a query whose refetch failed', async () => {
  const cache = createCache([{ name: 'home', persistence: 'always' }]);
  await cache.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new Error('refetch failed')),
  });

  const restoredCache = await saveAndRestore(cache);

  expect(restoredCache.getQueryState(['home'])).toMatchObject({ status: 'success', data: 'data' });
});
