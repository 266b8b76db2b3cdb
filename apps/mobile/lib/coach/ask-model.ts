import { LIMITS } from '@veteran-fitness/core/contract';
import { api } from '@/lib/api/client';

/** A request that may wait on the model. It outlasts the server's own time-out, so no answer is thrown away. */
export async function askModel<Reply>(route: '/generate' | '/coach', body: object): Promise<Reply> {
  const { data } = await api.post<Reply>(route, body, { timeout: (LIMITS.modelWaitSec + 15) * 1000 });
  // A hotel's sign-in page also answers 200.
  if (typeof data !== 'object') throw new Error('Not our server');
  return data;
}
