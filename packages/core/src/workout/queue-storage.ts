import type { LoggedSession } from '../schemas/sessions';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** For storage that another copy of the app may be changing: runs the task while no other does. */
  exclusively?<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
}

export interface QueueEntry {
  session: LoggedSession;
  /**
   * held: on the summary, where it may still get its rating.
   * waiting: never sent.
   * sending: sent at least once with no answer, so the server may have it.
   * refused: the server will never take it as it is; it is set aside.
   */
  status: 'held' | 'waiting' | 'sending' | 'refused';
  /** Why it was refused, in words fit to show. */
  reason?: string;
}

export type QueueChange = (entries: QueueEntry[]) => QueueEntry[];

/** One member's queue on disk. Changes run one at a time, each on what is stored at that moment. */
export class StoredEntries {
  private readonly key: string;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onChange: (entries: QueueEntry[]) => void,
  ) {
    this.key = `queue.v1:${userId}`;
  }

  /** Resolves once the change is on disk. If it rejects, nothing has changed. */
  change(change: QueueChange): Promise<QueueEntry[]> {
    const task = async (): Promise<QueueEntry[]> => {
      const stored = await this.storage.getItem(this.key);
      const entries = change(await this.parse(stored));
      const text = entries.length > 0 ? JSON.stringify(entries) : null;
      if (text !== stored) {
        await (text === null ? this.storage.removeItem(this.key) : this.storage.setItem(this.key, text));
      }
      this.onChange(entries);
      return entries;
    };
    const result = this.lastChange.then(() => this.storage.exclusively?.(this.key, task) ?? task());
    this.lastChange = result.catch(() => undefined);
    return result;
  }

  async erase(): Promise<void> {
    await this.change(() => []);
    await this.storage.removeItem(`${this.key}:unreadable`);
  }

  private async parse(stored: string | null): Promise<QueueEntry[]> {
    if (stored === null) return [];
    try {
      return JSON.parse(stored) as QueueEntry[];
    } catch {
      // A damaged row must not stop new workouts from being saved, and may still be recoverable by hand.
      await this.storage.setItem(`${this.key}:unreadable`, stored);
      return [];
    }
  }
}
