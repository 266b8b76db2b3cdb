import type { Profile, SignInReply } from '@veteran-fitness/core/schemas/account';
import type { AuthProvider, HttpError } from 'react-admin';
import { storeAccount, storedAccount } from './account';
import { api } from './client';

export type Credentials = { email: string } & ({ code: string } | { password: string });

const bearer = (token: string): object => ({ headers: { Authorization: `Bearer ${token}` } });

async function revoke(token: string): Promise<void> {
  // Signing out of this browser must work even when the server is away.
  await api.post('/auth/sign-out', undefined, bearer(token)).catch(() => undefined);
}

export const authProvider: AuthProvider = {
  async login(credentials: Credentials) {
    const path = 'code' in credentials ? '/auth/verify' : '/auth/password';
    const { access_token: token, profile_exists } = (await api.post<SignInReply>(path, credentials)).data;
    const profile = profile_exists ? (await api.get<Profile>('/profile', bearer(token))).data : null;
    if (!profile || profile.role === 'member') {
      await revoke(token);
      throw new Error(
        'This area is for curators and moderators. Ask the operator to give your address a role.',
      );
    }
    storeAccount({ token, email: profile.email, role: profile.role });
  },
  async logout() {
    const account = storedAccount();
    storeAccount(null);
    if (account) await revoke(account.token);
  },
  async checkAuth() {
    if (!storedAccount()) throw { message: false };
  },
  async checkError({ status, message }: HttpError) {
    if (status === 401) throw new Error(message);
  },
  getPermissions: async () => storedAccount()?.role ?? null,
};
