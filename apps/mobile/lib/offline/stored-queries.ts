import { partialMatchKey, type Query, type QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { STORED_QUERIES } from '@/lib/api/query-keys';
import { CACHE_PREFIX, cacheStorage, clearCache } from './storage';

/** Raise it when a stored reply changes shape: rows of any other version are dropped at start. */
const VERSION = 'v1';

const ignore = (): void => undefined;

/**
 * Fills the client from the member's stored queries, and stores each listed query whenever it gets new data.
 * Nothing expires, and a failed refresh leaves the stored copy alone.
 */
export function storeQueries(
  client: QueryClient,
  userId: string,
): { restored: Promise<void>; stop: () => void } {
  const prefix = `${CACHE_PREFIX}${VERSION}:${userId}`;
  const persister = experimental_createQueryPersister({ storage: cacheStorage, prefix, maxAge: Infinity });
  const storedData = new WeakMap<Query, unknown>();
  const queries = client.getQueryCache();
  let stopped = false;
  let unsubscribe = ignore;

  const restored = clearCache(prefix)
    .then(() => persister.restoreQueries(client))
    // An unreadable cache is an empty one.
    .catch(ignore)
    .then(async () => {
      if (stopped) return;
      for (const query of queries.getAll()) storedData.set(query, query.state.data);
      unsubscribe = queries.subscribe((event) => {
        const { query } = event;
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        if (storedData.get(query) === query.state.data) return;
        if (!STORED_QUERIES.some((key) => partialMatchKey(query.queryKey, key))) return;
        storedData.set(query, query.state.data);
        persister.persistQuery(query).catch(ignore);
      });
      // The app may have been killed between a change and its storing, so nothing restored counts as fresh.
      await client.invalidateQueries({ refetchType: 'none' });
    });

  return {
    restored,
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
