import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LIMITS } from '@veteran-fitness/core/contract';
import type { NewPersonalRoutine, Routine } from '@veteran-fitness/core/schemas/catalogue';
import type { Page } from '@veteran-fitness/core/schemas/common';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';

export function usePersonalRoutines(): UseQueryResult<Routine[]> {
  return useQuery({
    queryKey: queryKeys.personalRoutines,
    // A member can keep no more routines than fit on one page.
    queryFn: async () =>
      (await api.get<Page<Routine>>('/routines/mine', { params: { limit: LIMITS.pageSize } })).data.items,
  });
}

function useChangeStoredRoutines(): (change: (routines: Routine[]) => Routine[]) => Promise<void> {
  const client = useQueryClient();
  return async (change) => {
    await client.cancelQueries({ queryKey: queryKeys.personalRoutines });
    client.setQueryData<Routine[]>(queryKeys.personalRoutines, (routines = []) => change(routines));
  };
}

const without = (routines: Routine[], id: string): Routine[] =>
  routines.filter((routine) => routine.id !== id);

export function useSaveRoutine(): UseMutationResult<Routine, Error, NewPersonalRoutine> {
  const changeStored = useChangeStoredRoutines();
  return useMutation({
    mutationFn: async (routine: NewPersonalRoutine) => (await api.post<Routine>('/routines', routine)).data,
    onSuccess: (saved) => changeStored((routines) => [saved, ...without(routines, saved.id)]),
  });
}

export function useDeleteRoutine(): UseMutationResult<unknown, Error, string> {
  const changeStored = useChangeStoredRoutines();
  return useMutation({
    mutationFn: (id: string) => api.delete(`/routines/${id}`),
    onSuccess: (_, id) => changeStored((routines) => without(routines, id)),
  });
}
