import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Profile } from '@veteran-fitness/core/schemas/account';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { eraseMemberData } from '@/lib/offline/member-data';
import { signOutLocally } from '@/stores/auth';

export function useSetPassword(): UseMutationResult<unknown, Error, { password: string }> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (form: { password: string }) => api.put('/profile/password', form),
    onSuccess: () =>
      client.setQueryData<Profile>(
        queryKeys.profile,
        (profile) => profile && { ...profile, has_password: true },
      ),
    gcTime: 0,
  });
}

/** This device forgets the member only once the server has, so a failure loses nothing. */
export function useDeleteAccount(userId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    // A hotel's sign-in page answers 200.
    mutationFn: () => api.delete('/profile', { validateStatus: (status) => status === 204 }),
    onSuccess: () => eraseMemberData(userId).finally(signOutLocally),
  });
}
