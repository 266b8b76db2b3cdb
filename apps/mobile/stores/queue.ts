import { SessionQueue, type QueueEntry } from '@veteran-fitness/core/workout';
import { create } from 'zustand';
import { durableStorage } from '@/lib/offline/storage';
import { useAccount } from './auth';

const NO_ENTRIES: QueueEntry[] = [];
const queues = new Map<string, SessionQueue>();
const useEntries = create<Record<string, QueueEntry[]>>(() => ({}));

export function queueOf(userId: string): SessionQueue {
  const queue =
    queues.get(userId) ??
    new SessionQueue({
      userId,
      storage: durableStorage,
      schedule(task, delayMs) {
        const timer = setTimeout(task, delayMs);
        return () => clearTimeout(timer);
      },
      onChange: (entries) => useEntries.setState({ [userId]: entries }),
    });
  queues.set(userId, queue);
  return queue;
}

function useUserId(): string {
  return useAccount((state) => state.account?.userId ?? '');
}

export function useQueue(): SessionQueue {
  return queueOf(useUserId());
}

/** The signed-in member's sessions that the server has not confirmed, oldest first. */
export function useQueueEntries(): QueueEntry[] {
  const userId = useUserId();
  return useEntries((byMember) => byMember[userId] ?? NO_ENTRIES);
}

export function useWaitingSessionCount(): number {
  return useQueueEntries().filter((entry) => entry.status !== 'refused').length;
}
