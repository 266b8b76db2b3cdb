import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SignInReply } from '@veteran-fitness/core/schemas/account';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { api } from '@/lib/api/client';
import { acceptSignIn, signOutLocally, useAccount } from '@/stores/auth';
import { secretStorage } from './secret-storage';

interface SignInProgress {
  /** Kept out of the route, and so out of browser history and logs. */
  email: string;
  /** Where the server says that the code is. */
  delivery: string;
}

const NOT_STARTED: SignInProgress = { email: '', delivery: '' };

/** Stored, since a phone's browser may reload while the member is reading their mail. */
export const useSignInProgress = create<SignInProgress>()(
  persist(() => NOT_STARTED, {
    name: 'sign-in',
    version: 1,
    storage: createJSONStorage(() => secretStorage),
  }),
);

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email: string) => api.post<{ message: string }>('/auth/code', { email }),
    onSuccess: ({ data }) => useSignInProgress.setState({ delivery: data.message }),
  });
}

type Proof = { code: string } | { password: string };

export function useSignIn(): UseMutationResult<SignInReply, Error, Proof> {
  return useMutation({
    mutationFn: async (proof: Proof) => {
      const route = 'code' in proof ? '/auth/verify' : '/auth/password';
      const { email } = useSignInProgress.getState();
      return (await api.post<SignInReply>(route, { email, ...proof })).data;
    },
    onSuccess: (reply) => {
      acceptSignIn(reply);
      useSignInProgress.setState(NOT_STARTED);
    },
  });
}

/** Signs out at once, online or not, and asks the server to revoke the token. */
export function signOut(): void {
  const { account } = useAccount.getState();
  signOutLocally();
  if (!account) return;
  api
    .post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${account.token}` } })
    .catch(() => {
      // The token is gone from this device either way.
    });
}
