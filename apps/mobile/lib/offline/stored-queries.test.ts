import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/api/query-keys';
import { cacheStorage, durableStorage } from './storage';
import { storeQueries } from './stored-queries';

async function launch(userId = 'ann') {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await storeQueries(client, userId).restored;
  return client;
}

async function written() {
  await new Promise((resolve) => setImmediate(resolve));
  await cacheStorage.entries();
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

test('listed queries come back a year later, after a failed refresh; others and other members get nothing', async () => {
  const client = await launch();
  client.setQueryData(queryKeys.profile, { display_name: 'Ann' });
  client.setQueryData(['posts'], ['Hello']);
  await client.prefetchQuery({
    queryKey: queryKeys.profile,
    queryFn: () => Promise.reject(new Error('500')),
  });
  await written();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 365 * 86_400_000);
  const later = await launch();
  expect(later.getQueryData(queryKeys.profile)).toEqual({ display_name: 'Ann' });
  expect(later.getQueryData(['posts'])).toBeUndefined();
  expect((await launch('bob')).getQueryData(queryKeys.profile)).toBeUndefined();
  expect(await written()).toEqual([]);
});

test.each(['', 'x'])(
  'a large catalogue is stored in rows under 1 MB, each of whole characters (%#)',
  async (shift) => {
    const catalogue = shift + '💪'.repeat(400_000) + '運'.repeat(700_000);
    const client = await launch();
    client.setQueryData(queryKeys.catalogue, catalogue);
    for (const [, row] of await written()) {
      expect(Buffer.byteLength(row)).toBeLessThan(1_000_000);
      expect(row.isWellFormed()).toBe(true);
    }
    expect((await launch()).getQueryData(queryKeys.catalogue) === catalogue).toBe(true);

    client.setQueryData(queryKeys.catalogue, 'small');
    expect(await written()).toHaveLength(1);
  },
);

test('when the disk is full, the cache makes way for the queue', async () => {
  (await launch()).setQueryData(queryKeys.catalogue, 'exercises');
  expect(await written()).toHaveLength(1);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await durableStorage.setItem('queue.v1:ann', 'sessions');
  expect(await written()).toEqual([['queue.v1:ann', 'sessions']]);
});
