import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Profile, ProfileChanges } from '@veteran-fitness/core/schemas/account';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';

export function useOwnProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: async () => (await api.get<Profile>('/profile')).data,
    staleTime: 30_000,
  });
}

export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileChanges> {
  const client = useQueryClient();
  return useMutation({
    // One at a time, so that a slow reply can't put back what a later save changed.
    scope: { id: 'profile' },
    mutationFn: async (changes: ProfileChanges) => (await api.put<Profile>('/profile', changes)).data,
    onSuccess: async (profile) => {
      // A read that began before the save would otherwise put the old values back.
      await client.cancelQueries({ queryKey: queryKeys.profile });
      client.setQueryData(queryKeys.profile, profile);
    },
  });
}
