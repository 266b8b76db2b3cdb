import { useQuery } from '@tanstack/react-query';
import { totalsOn, withQueued } from '@veteran-fitness/core/progress';
import type { Progress } from '@veteran-fitness/core/schemas/sessions';
import { useMemo } from 'react';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { useQueueEntries } from '@/stores/queue';
import { monthOf, useMonthSessions } from './sessions';
import { useToday } from '@/lib/use-today';

export interface ProgressResult {
  /** Undefined until the member's history has been fetched once. */
  data: Progress | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Today's totals, worked out here from the stored history and the queue, so they stay right offline. */
export function useProgress(): ProgressResult {
  const today = useToday();
  const entries = useQueueEntries();
  const {
    data: stored,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.progress,
    queryFn: async () => (await api.get<Progress>('/progress', { params: { today } })).data.history,
    staleTime: 30_000,
  });
  // Keeps this month stored for a member who goes offline without having opened Progress.
  useMonthSessions(monthOf(today));

  const data = useMemo(() => {
    if (!stored) return undefined;
    const queued = entries.filter((entry) => entry.status !== 'refused').map((entry) => entry.session);
    const history = withQueued(stored, queued);
    return { ...totalsOn(history, today), history };
  }, [stored, entries, today]);
  return { data, error, refetch };
}
