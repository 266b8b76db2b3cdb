import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@veteran-fitness/core/schemas/common';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { api } from '@/lib/api/client';

export type Pages<Item> = InfiniteData<Page<Item>>;
export type PagedQuery = UseInfiniteQueryResult<Pages<unknown>>;

export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (last: Page<unknown>): string | null => last.next_cursor,
};

/** A list on the server. It is read again whenever its screen comes back into view. */
export function usePaged<Item extends { id: string }>(
  queryKey: QueryKey,
  path: string,
  limit: number,
): { items: Item[] | undefined; query: PagedQuery } {
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Page<Item>>(path, { params: { limit, cursor } })).data,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages && withoutRepeats(pages.flatMap((page) => page.items)), [pages]);
  return { items, query };
}

/** What the member has just added may also arrive in a page. The later place wins. */
function withoutRepeats<Item extends { id: string }>(items: Item[]): Item[] {
  const lastPlace = new Map(items.map((item, index) => [item.id, index]));
  return items.filter((item, index) => lastPlace.get(item.id) === index);
}

export function loadMore(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}

/** Changes what is cached. A read that began earlier would put the old data back, so it starts again. */
export function changeCached<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  change: (data: Data) => Data,
): void {
  client.setQueryData<Data>(queryKey, (data) => data && change(data));
  void client.refetchQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
}

export function changeItems<Item>(
  client: QueryClient,
  queryKey: QueryKey,
  change: (items: Item[], page: { isFirst: boolean; isLast: boolean }) => Item[],
): void {
  changeCached<Pages<Item>>(client, queryKey, ({ pages, pageParams }) => ({
    pageParams,
    pages: pages.map((page, index) => ({
      ...page,
      items: change(page.items, { isFirst: index === 0, isLast: index === pages.length - 1 }),
    })),
  }));
}

export function cachedItem<Item extends { id: string }>(
  client: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  const pages = client.getQueryData<Pages<Item>>(queryKey)?.pages;
  return pages?.flatMap((page) => page.items).find((item) => item.id === id);
}
