import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '@/stores/auth';
import { closeWorkout, eraseWorkout, loadWorkout } from '@/stores/player';
import { queueOf } from '@/stores/queue';
import { clearCache } from './storage';
import { storeQueries } from './stored-queries';
import { runUploads } from './uploads';

let stopStoring: (() => void) | undefined;

/** Brings in what this device holds for the member, then starts their uploads. */
export function openMemberData(
  account: Pick<Account, 'userId' | 'token'>,
  client: QueryClient,
): { opened: Promise<void>; close: () => void } {
  const cache = storeQueries(client, account.userId);
  stopStoring = cache.stop;
  let closed = false;
  let stopUploads: (() => void) | undefined;

  const opened = (async () => {
    // A session still held was left on the summary when the app last closed.
    const queued = await queueOf(account.userId)
      .release()
      .catch(() => []);
    await Promise.all([cache.restored, loadWorkout(account.userId, queued)]);
    if (!closed) stopUploads = runUploads(account, client);
  })();

  return {
    opened,
    close() {
      closed = true;
      stopUploads?.();
      cache.stop();
      closeWorkout();
    },
  };
}

/** With no one signed in, nothing cached stays. A queue and a workout in progress wait for their member. */
export function forgetCachedData(): void {
  clearCache().catch(() => undefined);
}

/** For a deleted account: removes its queue, its workout in progress and the cache from this device. */
export async function eraseMemberData(userId: string): Promise<void> {
  stopStoring?.();
  await Promise.all([queueOf(userId).erase(), eraseWorkout(userId), clearCache()]);
}
