import type { LoggedSession } from '../schemas/sessions';
import { StoredEntries, type KeyValueStorage, type QueueChange, type QueueEntry } from './queue-storage';

/** Sends one session as the queue's own member. It rejects whenever a later try could go better. */
export type Sender = (session: LoggedSession) => Promise<'stored' | { refused: string }>;

export interface QueueOptions {
  userId: string;
  storage: KeyValueStorage;
  /** Like setTimeout, and returns the way to cancel. */
  schedule: (task: () => void, delayMs: number) => () => void;
  onChange: (entries: QueueEntry[]) => void;
}

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

const withEntry =
  (clientId: string, change: (entry: QueueEntry) => QueueEntry | null): QueueChange =>
  (entries) =>
    entries.flatMap((entry) => (entry.session.client_id === clientId ? (change(entry) ?? []) : entry));

const releaseHeld: QueueChange = (entries) =>
  entries.map((entry) => (entry.status === 'held' ? { ...entry, status: 'waiting' } : entry));

const nextToSend = (entries: QueueEntry[]): QueueEntry | undefined =>
  entries.find(({ status }) => status === 'waiting' || status === 'sending');

/**
 * One member's finished sessions on their way to the server. They go one at a time, oldest first,
 * and leave the disk only when the server has confirmed them. It never gives up.
 */
export class SessionQueue {
  private readonly entries: StoredEntries;
  private send: Sender | null = null;
  private lastUpload: Promise<void> = Promise.resolve();
  private failures = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly options: QueueOptions) {
    this.entries = new StoredEntries(options.storage, options.userId, options.onChange);
  }

  /** Puts a finished session on disk, where it waits for its rating. Holding it again changes nothing. */
  async hold(session: LoggedSession): Promise<void> {
    await this.entries.change((entries) =>
      entries.some((entry) => entry.session.client_id === session.client_id)
        ? entries
        : [...releaseHeld(entries), { session, status: 'held' }],
    );
  }

  async rate(clientId: string, effort: number | null): Promise<void> {
    await this.entries.change(
      withEntry(clientId, (entry) =>
        entry.status === 'held' ? { ...entry, session: { ...entry.session, effort } } : entry,
      ),
    );
  }

  /** Lets a held session go, and resolves with the whole queue without waiting for the upload. */
  release(): Promise<QueueEntry[]> {
    return this.changeAndUpload(releaseHeld);
  }

  async retryRefused(clientId: string): Promise<void> {
    await this.changeAndUpload(
      withEntry(clientId, (entry) =>
        entry.status === 'refused' ? { session: entry.session, status: 'waiting' } : entry,
      ),
    );
  }

  /** Deletes a session that only this device has. False if the server has it, or may have. */
  async discard(clientId: string): Promise<boolean> {
    let discarded = false;
    await this.entries.change(
      withEntry(clientId, (entry) => {
        discarded = entry.status !== 'sending';
        return discarded ? null : entry;
      }),
    );
    return discarded;
  }

  /** Starts uploading, at once and with the backoff reset. */
  connect(send: Sender): Promise<void> {
    this.send = send;
    this.failures = 0;
    return this.upload();
  }

  /** Stops uploading, as when the device is offline or the member has signed out. The sessions stay. */
  disconnect(): void {
    this.send = null;
    this.cancelRetry?.();
  }

  erase(): Promise<void> {
    this.disconnect();
    return this.entries.erase();
  }

  private async changeAndUpload(change: QueueChange): Promise<QueueEntry[]> {
    const entries = await this.entries.change(change);
    void this.upload();
    return entries;
  }

  private upload(): Promise<void> {
    this.lastUpload = this.lastUpload.then(async () => {
      this.cancelRetry?.();
      try {
        while (await this.uploadNext()) this.failures = 0;
      } catch {
        if (!this.send) return;
        const delayMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
        this.cancelRetry = this.options.schedule(() => void this.upload(), delayMs);
      }
    });
    return this.lastUpload;
  }

  private async uploadNext(): Promise<boolean> {
    if (!this.send) return false;
    const next = nextToSend(
      await this.entries.change((entries) => {
        const first = nextToSend(entries);
        return entries.map((entry) => (entry === first ? { ...entry, status: 'sending' } : entry));
      }),
    );
    // The member may have signed out while the disk was busy.
    if (!next || !this.send) return false;

    const outcome = await this.send(next.session);
    await this.entries.change(
      withEntry(next.session.client_id, ({ session }) =>
        outcome === 'stored' ? null : { session, status: 'refused', reason: outcome.refused },
      ),
    );
    return true;
  }
}
