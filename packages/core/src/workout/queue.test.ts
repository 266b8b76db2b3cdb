import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { LoggedSession } from '../schemas/sessions';
import { SessionQueue, type Sender } from './queue';
import type { KeyValueStorage, QueueEntry } from './queue-storage';
import { loggedSession, memoryStorage } from './testing/samples';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function open(storage: KeyValueStorage = memoryStorage(), userId = 'ann') {
  let entries: QueueEntry[] = [];
  const queue = new SessionQueue({
    userId,
    storage,
    schedule: (task, delayMs) => {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    onChange: (changed) => (entries = changed),
  });
  const add = async (...ids: string[]) => {
    for (const id of ids) await queue.hold(loggedSession(id));
    await queue.release();
  };
  return { queue, add, statuses: () => entries.map((entry) => `${entry.session.client_id} ${entry.status}`) };
}

function server(answer: Sender = async () => 'stored') {
  const received: LoggedSession[] = [];
  const send: Sender = (session) => (received.push(session), answer(session));
  return { send, received, ids: () => received.map((session) => session.client_id) };
}

const unreachable: Sender = () => Promise.reject(new Error('Network Error'));

test('a held session waits for its rating, and a double tap on Save sends it once', async () => {
  const [{ queue, statuses }, { send, received }] = [open(), server()];
  await Promise.all([queue.hold(loggedSession('a')), queue.hold(loggedSession('a'))]);
  await queue.connect(send);
  expect(statuses()).toEqual(['a held']);

  await queue.rate('a', 4);
  await Promise.all([queue.release(), queue.release()]);
  await vi.runAllTimersAsync();
  expect(received).toEqual([loggedSession('a', { effort: 4 })]);
  expect(statuses()).toEqual([]);
});

test('a session and its rating outlive the app being killed on the summary', async () => {
  const storage = memoryStorage();
  const killed = open(storage).queue;
  await killed.hold(loggedSession('a'));
  await killed.rate('a', 2);

  const [{ queue }, { send, received }] = [open(storage), server()];
  await queue.release();
  await queue.connect(send);
  expect(received).toEqual([loggedSession('a', { effort: 2 })]);
});

test('failures back off up to five minutes, never give up and never let a later session overtake', async () => {
  const times: number[] = [];
  const { queue, add } = open();
  const { send, ids } = server((session) =>
    times.push(Date.now()) <= 10 ? unreachable(session) : Promise.resolve('stored'),
  );
  await add('a', 'b');
  await queue.connect(send);
  await vi.runAllTimersAsync();

  const waits = times.slice(1).map((time, index) => (time - times[index]!) / 1000);
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 0]);
  expect(ids()).toEqual([...Array(11).fill('a'), 'b']);
});

test('reconnecting uploads at once, without waiting out the backoff', async () => {
  const [{ queue, add }, { send, ids }] = [open(), server()];
  await add('a');
  await queue.connect(unreachable);
  await queue.connect(send);
  expect(ids()).toEqual(['a']);
  expect(vi.getTimerCount()).toBe(0);
});

test('two sessions queued before a 401 upload for the same member, never for another', async () => {
  const storage = memoryStorage();
  const ann = open(storage, 'ann');
  await ann.add('a', 'b');
  await ann.queue.connect((session) => (ann.queue.disconnect(), unreachable(session)));
  expect(vi.getTimerCount()).toBe(0);

  const [asBob, asAnn] = [server(), server()];
  await open(storage, 'bob').queue.connect(asBob.send);
  await open(storage, 'ann').queue.connect(asAnn.send);
  expect([asBob.ids(), asAnn.ids()]).toEqual([[], ['a', 'b']]);
});

test('a refused session is set aside, blocks nothing, and can be tried again', async () => {
  const { queue, add, statuses } = open();
  await add('a', 'b');
  await queue.connect(async ({ client_id }) =>
    client_id === 'a' ? { refused: 'In the future.' } : 'stored',
  );
  expect(statuses()).toEqual(['a refused']);

  const { send, ids } = server();
  await queue.connect(send);
  expect(ids()).toEqual([]);
  await queue.retryRefused('a');
  await vi.runAllTimersAsync();
  expect([ids(), statuses()]).toEqual([['a'], []]);
});

test('only a session that the server cannot have is discarded', async () => {
  const { queue, add, statuses } = open();
  await add('a', 'b');
  await queue.connect(unreachable);
  expect([await queue.discard('a'), await queue.discard('b')]).toEqual([false, true]);
  expect(statuses()).toEqual(['a sending']);
});

test('a failed write is reported and leaves the queue as it was', async () => {
  const storage = memoryStorage();
  const { queue, add, statuses } = open(storage);
  await add('a');
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(queue.hold(loggedSession('b'))).rejects.toThrow('Disk full');
  await add('c');
  expect(statuses()).toEqual(['a waiting', 'c waiting']);
});

test('a damaged row is kept aside, and erasing leaves nothing of the member', async () => {
  const rows = new Map([['queue.v1:ann', '[{"session":']]);
  const { queue, add, statuses } = open(memoryStorage(rows));
  await add('a');
  expect(statuses()).toEqual(['a waiting']);
  expect([...rows.values()]).toContain('[{"session":');
  await queue.erase();
  expect(rows.size).toBe(0);
});
