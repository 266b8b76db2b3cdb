import { expect, test, vi } from 'vitest';
import { onPostgres, startServer } from '../testing';
import { useServer } from '../testing/use-server';
import type { Topic } from './events';

const log: string[] = [];
const server = useServer({ onLog: (line) => log.push(line) });
const WORDS: Topic<string> = { name: 'words' };
const PATIENT = { timeout: 20_000 };

test('an event is sent when its transaction commits, and never if it rolls back', async ({
  onTestFinished,
}) => {
  const { events, db } = server.platform;
  const heard: string[] = [];
  onTestFinished(events.subscribe(WORDS, () => Promise.reject(new Error('One handler fails'))));
  onTestFinished(events.subscribe(WORDS, (word) => heard.push(word)));

  await expect(
    db.transaction(async (tx) => {
      await events.publish(WORDS, 'undone', tx);
      tx.rollback();
    }),
  ).rejects.toThrow();
  await events.publish({ name: 'other' }, 'elsewhere');
  await db.transaction((tx) => events.publish(WORDS, `it's "done" 🎉`, tx));

  await expect.poll(() => heard, PATIENT).toEqual([`it's "done" 🎉`]);
  await expect.poll(() => log.join(''), PATIENT).toContain('One handler fails');
});

if (onPostgres) {
  test('events cross servers, and a lost connection is made again and announced', async ({
    onTestFinished,
  }) => {
    const other = await startServer({ database: server.database });
    onTestFinished(other.stop);
    const [hear, reconnect] = [vi.fn(), vi.fn()];
    other.platform.events.subscribe(WORDS, hear);
    other.platform.events.onReconnect(reconnect);

    await server.db.execute(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query IN ('LISTEN "events"', 'SELECT 1')`,
    );
    await expect.poll(() => reconnect, PATIENT).toHaveBeenCalledOnce();
    await server.platform.events.publish(WORDS, 'again');
    await expect.poll(() => hear.mock.calls, PATIENT).toEqual([['again']]);
  });
}
