import { expect, test } from 'vitest';
import { EMPTY_HISTORY, withQueued, withSessions, withUpload } from '../progress';
import type { LoggedSession } from '../schemas/sessions';
import { SessionQueue, type Sender } from './queue';
import type { KeyValueStorage, QueueEntry } from './queue-storage';
import { loggedSession, memoryStorage } from './testing/samples';

const MEMBERS = ['ann', 'bob', 'cat'];
const SESSIONS = 1000;
const never = new Promise<never>(() => {});

/** A phone and a server between which everything that can go wrong does, at moments chosen by the seed. */
function faultyWorld(seed: number) {
  let state = seed;
  const roll = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const faults = { failed: 0, repliesLost: 0, expired: 0, diskErrors: 0, restarts: 0, memberChanges: 0 };
  let calm = false;
  const strikes = (fault: keyof typeof faults, chance: number) =>
    !calm && roll() < chance && ++faults[fault] > 0;
  const lag = async (turns = 6) => {
    for (let turn = roll() * turns; turn > 0; turn--) await Promise.resolve();
  };

  const rows = new Map<string, string>();
  const accounts = new Map(
    MEMBERS.map((name) => [name, { stored: [] as LoggedSession[], history: EMPTY_HISTORY }]),
  );
  let member = 'ann';

  function launch() {
    const timers = new Set<() => void>();
    const queues = new Map<string, SessionQueue>();
    const disk = memoryStorage(rows);
    // A killed app stops where it is: before a write, or after one that it never hears about.
    const unreliable = async <Result>(work: () => Promise<Result>) => {
      await lag();
      if (app.killed) return never;
      if (strikes('diskErrors', 0.02)) throw new Error('Disk error');
      const result = await work();
      await lag();
      return app.killed ? never : result;
    };
    const storage: KeyValueStorage = {
      getItem: (key) => unreliable(() => disk.getItem(key)),
      setItem: (key, value) => unreliable(() => disk.setItem(key, value)),
      removeItem: (key) => unreliable(() => disk.removeItem(key)),
    };
    // It uses whichever account is signed in at the moment of sending, as a shared HTTP client would.
    const send: Sender = async (session) => {
      if (app.killed) return never;
      const [account, queue] = [accounts.get(member)!, app.queue()];
      await lag(30);
      if (strikes('failed', 0.2)) throw new Error('503');
      if (strikes('expired', 0.05)) {
        queue.disconnect();
        throw new Error('401');
      }
      if (!account.stored.some(({ client_id }) => client_id === session.client_id)) {
        account.stored.push(session);
        account.history = withSessions(account.history, [session]);
      }
      account.history = withUpload(account.history, session.client_id);
      await lag(30);
      if (app.killed) return never;
      if (strikes('repliesLost', 0.2)) throw new Error('Timeout');
      return 'stored';
    };
    const app = {
      killed: false,
      queue(): SessionQueue {
        const schedule = (task: () => void) => (timers.add(task), () => void timers.delete(task));
        if (!queues.has(member))
          queues.set(member, new SessionQueue({ userId: member, storage, schedule, onChange() {} }));
        return queues.get(member)!;
      },
      connect: () => app.queue().connect(send),
      fireTimers: () => [...timers].forEach((task) => timers.delete(task) && task()),
    };
    return app;
  }

  let app = launch();
  const signIn = (name: string) => {
    app.queue().disconnect();
    member = name;
    app
      .queue()
      .release()
      .catch(() => {});
    return app.connect();
  };

  return {
    faults,
    accounts,
    rows,
    async finishWorkout(session: LoggedSession): Promise<string> {
      // The Player keeps the workout until it is on disk, and the member tries again.
      while (
        !(await app
          .queue()
          .hold(session)
          .then(
            () => true,
            () => false,
          ))
      );
      const owner = member;
      if (roll() < 0.8)
        app
          .queue()
          .release()
          .catch(() => {});
      await lag(80);
      if (roll() < 0.3) app.fireTimers();
      if (roll() < 0.1) app.queue().disconnect();
      if (roll() < 0.3) void app.connect();
      await lag(80);
      if (strikes('memberChanges', 0.1)) void signIn(MEMBERS[Math.floor(roll() * MEMBERS.length)]!);
      if (strikes('restarts', 0.1)) {
        app.killed = true;
        app = launch();
        void signIn(member);
      }
      return owner;
    },
    async settle() {
      calm = true;
      for (const name of MEMBERS) await signIn(name).then(app.connect);
    },
  };
}

test.each([1, 2, 3])(
  '1,000 sessions pass every fault with none lost, doubled, out of order or under the wrong account (seed %i)',
  async (seed) => {
    const world = faultyWorld(seed);
    const finished = new Map(MEMBERS.map((name) => [name, [] as LoggedSession[]]));

    for (let number = 0; number < SESSIONS; number++) {
      const session = loggedSession(`session-${number}`);
      const owner = await world.finishWorkout(session);
      finished.get(owner)!.push(session);

      // Meanwhile, Progress counts each session once, wherever it is on its way.
      const queued: QueueEntry[] = JSON.parse(world.rows.get(`queue.v1:${owner}`) ?? '[]');
      const shown = withQueued(
        world.accounts.get(owner)!.history,
        queued.map((entry) => entry.session),
      );
      expect(shown.workout_count).toBe(finished.get(owner)!.length);
    }
    await world.settle();

    for (const name of MEMBERS) expect(world.accounts.get(name)!.stored).toEqual(finished.get(name));
    expect(world.rows.size).toBe(0);
    expect(Math.min(...Object.values(world.faults))).toBeGreaterThan(30);
  },
  30_000,
);
