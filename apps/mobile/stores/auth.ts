import type { SignInReply } from '@veteran-fitness/core/schemas/account';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from '@/lib/account/secret-storage';

export interface Account {
  token: string;
  userId: string;
  hasProfile: boolean;
}

interface AuthState {
  /** False until the stored sign-in has been read. */
  ready: boolean;
  account: Account | null;
}

export const useAccount = create<AuthState>()(
  persist((): AuthState => ({ ready: false, account: null }), {
    name: 'account',
    version: 1,
    storage: createJSONStorage(() => secretStorage),
    partialize: ({ account }) => ({ account }),
    skipHydration: true,
  }),
);

export async function restoreSignIn(): Promise<void> {
  await useAccount.persist.rehydrate();
  useAccount.setState({ ready: true });
}

export function acceptSignIn(reply: SignInReply): void {
  useAccount.setState({
    account: { token: reply.access_token, userId: reply.user_id, hasProfile: reply.profile_exists },
  });
}

export function markOnboarded(): void {
  useAccount.setState(({ account }) => ({ account: account && { ...account, hasProfile: true } }));
}

/** Forgets the token, which returns the app to Welcome. */
export function signOutLocally(): void {
  useAccount.setState({ account: null });
}

/** For stores that must not show one member's state to the next. */
export function whenMemberLeaves(forget: () => void): void {
  useAccount.subscribe(({ account }, previous) => {
    if (previous.account && previous.account.userId !== account?.userId) forget();
  });
}
