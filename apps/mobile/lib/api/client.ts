import axios from 'axios';
import { signOutLocally, useAccount } from '@/stores/auth';
import { SERVER_URL } from './server-url';

export const api = axios.create({ baseURL: SERVER_URL, timeout: 15_000 });

function currentAuthorization(): string | undefined {
  const { account } = useAccount.getState();
  return account ? `Bearer ${account.token}` : undefined;
}

// A request that brings its own header keeps it, so work begun for one member never runs as another.
api.interceptors.request.use((request) => {
  request.headers.Authorization ??= currentAuthorization();
  return request;
});

api.interceptors.response.use(undefined, (error: unknown) => {
  const refusedOurToken =
    axios.isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === currentAuthorization();
  if (refusedOurToken) signOutLocally();
  throw error;
});

export function mediaUrl(key: string): string {
  return `${SERVER_URL}/media/${key}`;
}
