import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInReply } from '@veteran-fitness/core/schemas/account';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { acceptSignIn, signOutLocally, useAuth } from '@/stores/auth';

/** The address being signed in. It is kept out of the route, and so out of browser history and logs. */
export const useSignInAddress = create<{ email: string }>(() => ({ email: '' }));

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => api.post('/auth/code', { email }) });
}

type Proof = { code: string } | { password: string };

export function useSignIn(): UseMutationResult<SignInReply, Error, Proof> {
  return useMutation({
    mutationFn: async (proof: Proof) => {
      const route = 'code' in proof ? '/auth/verify' : '/auth/password';
      return (await api.post<SignInReply>(route, { ...useSignInAddress.getState(), ...proof })).data;
    },
    onSuccess: acceptSignIn,
  });
}

/** Signs out at once, online or not, and asks the server to revoke the token. */
export function signOut(): void {
  const { account } = useAuth.getState();
  signOutLocally();
  if (!account) return;
  api
    .post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${account.token}` } })
    .catch(() => {
      // The token is gone from this device either way.
    });
}
