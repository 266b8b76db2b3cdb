import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { LIMITS } from '@veteran-fitness/core/contract';
import { localDateOf } from '@veteran-fitness/core/progress';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type { LoggedSession, SavedSession, Session } from '@veteran-fitness/core/schemas/sessions';
import { isAxiosError } from 'axios';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { useQueue, useQueueEntries } from '@/stores/queue';

/** One without an id is still in the queue. */
export type ListedSession = LoggedSession & { id?: string };

/** "2027-01". */
export const monthOf = (date: string): string => date.slice(0, 7);
const keyOfMonth = (month: string): string[] => [...queryKeys.sessions, month];

async function fetchMonth(month: string): Promise<Session[]> {
  const range = { from: `${month}-01`, to: localDateOf(endOfMonth(parseISO(month))), limit: LIMITS.pageSize };
  const sessions: Session[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Session> = (await api.get('/sessions', { params: { ...range, cursor } })).data;
    sessions.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return sessions;
}

export interface MonthSessions {
  /** Uploaded and queued, each once, earliest first. */
  sessions: ListedSession[];
  /** False while the uploaded ones are not known. */
  loaded: boolean;
  error: unknown;
  refetch: () => unknown;
}

export function useMonthSessions(month: string): MonthSessions {
  const { data, error, refetch } = useQuery({
    queryKey: keyOfMonth(month),
    queryFn: () => fetchMonth(month),
    staleTime: 30_000,
  });
  const uploaded = data ?? [];
  const queued = useQueueEntries()
    .filter(({ status, session }) => status !== 'refused' && monthOf(session.local_date) === month)
    .map((entry) => entry.session)
    .filter((session) => !uploaded.some((each) => each.client_id === session.client_id));
  const sessions = [...uploaded, ...queued].sort(
    (a, b) => Date.parse(a.started_at) - Date.parse(b.started_at),
  );
  return { sessions, loaded: data !== undefined, error, refetch };
}

async function changeMonth(client: QueryClient, changed: Session, keep: boolean): Promise<void> {
  const queryKey = keyOfMonth(monthOf(changed.local_date));
  // A read that began before the change would otherwise undo it.
  await client.cancelQueries({ queryKey });
  client.setQueryData<Session[]>(
    queryKey,
    (sessions) => sessions && [...sessions.filter(({ id }) => id !== changed.id), ...(keep ? [changed] : [])],
  );
  void client.invalidateQueries({ queryKey });
}

/** Runs before the session leaves the queue, so it is never missing from Progress, even if the network then drops. */
export async function cacheSavedSession(
  client: QueryClient,
  { session, history }: SavedSession,
): Promise<void> {
  await client.cancelQueries({ queryKey: queryKeys.progress });
  client.setQueryData(queryKeys.progress, history);
  if (session) await changeMonth(client, session, true);
}

/** Deletes by `client_id`, as a queued session may be uploaded while the member is being asked. */
export function useDeleteSession(): UseMutationResult<'deleted' | 'uploading', Error, string> {
  const client = useQueryClient();
  const queue = useQueue();
  return useMutation({
    async mutationFn(clientId: string) {
      if (await queue.discard(clientId)) return 'deleted';
      const session = client
        .getQueriesData<Session[]>({ queryKey: queryKeys.sessions })
        .flatMap(([, sessions]) => sessions ?? [])
        .find((each) => each.client_id === clientId);
      if (!session) return 'uploading';

      await api.delete(`/sessions/${session.id}`).catch((error: unknown) => {
        // It was deleted already, on another device or by a try whose reply was lost.
        if (!isAxiosError(error) || error.response?.status !== 404) throw error;
      });
      await changeMonth(client, session, false);
      void client.invalidateQueries({ queryKey: queryKeys.progress });
      return 'deleted';
    },
  });
}
