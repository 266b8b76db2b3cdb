import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { CoachMessage, CoachQuestion, CoachReply } from '@veteran-fitness/core/schemas/coach';
import type { Page } from '@veteran-fitness/core/schemas/common';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { askModel } from './ask-model';

const PAGE_SIZE = 20;

type History = InfiniteData<Page<CoachMessage>, string | undefined>;

const oldestFirst = ({ pages }: History): CoachMessage[] => pages.flatMap((page) => page.items).reverse();
const historyOf = (items: CoachMessage[]): History => ({
  pages: [{ items, next_cursor: null }],
  pageParams: [undefined],
});

export function useConversation(): UseInfiniteQueryResult<CoachMessage[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.coach,
    queryFn: async ({ pageParam }) =>
      (await api.get<Page<CoachMessage>>('/coach', { params: { limit: PAGE_SIZE, cursor: pageParam } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: oldestFirst,
  });
}

export function useAskCoach(): UseMutationResult<CoachReply, Error, CoachQuestion> {
  const client = useQueryClient();
  const queryKey = queryKeys.coach;
  return useMutation({
    mutationFn: (question: CoachQuestion) => askModel<CoachReply>('/coach', question),
    onSuccess: async ({ messages }) => {
      await client.cancelQueries({ queryKey });
      const loaded = client.getQueryData<History>(queryKey);
      const history = loaded ?? historyOf([]);
      const [newest, ...older] = history.pages;
      // A refresh made while the answer was on its way may hold it already.
      const added = messages.filter(({ id }) => !newest!.items.some((item) => item.id === id));
      client.setQueryData<History>(queryKey, {
        ...history,
        pages: [{ ...newest!, items: [...added, ...newest!.items] }, ...older],
      });
      if (!loaded) void client.invalidateQueries({ queryKey });
    },
  });
}

export function useClearConversation(): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/coach'),
    onSuccess: async () => {
      await client.cancelQueries({ queryKey: queryKeys.coach });
      client.setQueryData(queryKeys.coach, historyOf([]));
    },
  });
}
