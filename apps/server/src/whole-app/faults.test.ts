import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf, createClient, newSession, onPostgres, POSTGRES_BIN, type Client } from '../testing';
import { ownCluster, ownDatabase, ownProcess } from '../testing/own-resources';

const PATIENT = { timeout: 30_000, interval: 20 };
const LONG = { timeout: 300_000 };
// After each kill, the embedded database's lock takes seconds to lapse.
const KILLS = onPostgres ? 20 : 2;

/** Uploads as a phone does: in order, and sending again whatever was not acknowledged. */
function uploader(token: string) {
  const acknowledged: string[] = [];
  const statuses = new Set<number>();
  let waiting = newSession();

  async function sendNext(url: string) {
    const { status } = await createClient(url, token).post('/sessions', waiting);
    statuses.add(status);
    if (status >= 300) return sleep(5);
    acknowledged.push(waiting.client_id);
    waiting = newSession(acknowledged.length % 40);
  }

  async function expectAllStoredOnce(url: string) {
    await sendNext(url);
    const member = createClient(url, token);
    expect((await readAll(member, '/sessions')).map((session) => session.client_id).sort()).toEqual(
      acknowledged.toSorted(),
    );
    expect(bodyOf(await member.get('/progress')).workout_count).toBe(acknowledged.length);
  }

  return { acknowledged, statuses, sendNext, expectAllStoredOnce };
}

async function readAll(member: Client, path: string, cursor = ''): Promise<Record<string, string>[]> {
  const { items, next_cursor } = bodyOf(await member.get(`${path}?limit=200&cursor=${cursor}`));
  return next_cursor ? [...items, ...(await readAll(member, path, next_cursor))] : items;
}

test(`${KILLS} kills during uploads lose and double no acknowledged session`, LONG, async () => {
  const env = await ownDatabase();
  let server = await ownProcess({ env });
  const members = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const phones = members.map(({ token }) => uploader(token));

  for (const delay of fc.sample(fc.integer({ min: 0, max: 60 }), { seed: 9, numRuns: KILLS })) {
    const before = phones.map((phone) => phone.acknowledged.length);
    const { url } = server;
    const uploading = Promise.allSettled(
      phones.map(async (phone) => {
        for (;;) await phone.sendNext(url);
      }),
    );
    await expect
      .poll(() => phones.every((phone, n) => phone.acknowledged.length > before[n]), PATIENT)
      .toBe(true);
    await sleep(delay);
    await server.stop('SIGKILL');
    await uploading;
    server = await ownProcess({ env });
  }

  const posts = await readAll(createClient(server.url, members[0].token), '/posts');
  const milestones = posts.map((post) => `${post.author_id} ${post.body}`);
  expect(new Set(milestones).size).toBe(milestones.length);
  expect(
    posts.filter((post) => post.milestone_type === 'count' && Number(post.milestone_value) === 1),
  ).toHaveLength(phones.length);
  for (const phone of phones) {
    await phone.expectAllStoredOnce(server.url);
    expect([...phone.statuses].filter((status) => status >= 300)).toEqual([]);
  }
});

if (onPostgres) {
  test.skipIf(!POSTGRES_BIN)(
    'while Postgres is away requests get a 503, and then all recovers, chat too',
    LONG,
    async () => {
      const cluster = await ownCluster();
      const env = await ownDatabase('postgres', cluster.url);
      const servers = [await ownProcess({ env }), await ownProcess({ env })];
      // More than a pool has connections, so that a leak would show.
      const members = await Promise.all(Array.from({ length: 12 }, () => servers[0].member()));
      const phones = members.map(({ token }) => uploader(token));
      const openSockets = () =>
        Promise.all(servers.map(({ url }, n) => createClient(url, members[n].token).openSocket()));

      let running = true;
      const uploading = Promise.allSettled(
        phones.map(async (phone) => {
          while (running) await phone.sendNext(servers[0].url);
        }),
      );

      for (const mode of ['fast', 'immediate', 'fast'] as const) {
        const [speaker, listener] = await openSockets();
        const closes = [speaker, listener].map(({ socket }) => once(socket, 'close'));
        speaker.send({ type: 'message', body: 'Before' });
        await expect.poll(() => listener.frames, PATIENT).toMatchObject([{ message: { body: 'Before' } }]);

        await cluster.stop(mode);
        for (const reply of [await servers[1].get('/health'), await members[0].get('/posts')]) {
          expect([reply.status, reply.body.code]).toEqual([503, 'unavailable']);
        }
        speaker.send({ type: 'message', body: 'During' });
        await expect
          .poll(() => speaker.frames.at(-1), PATIENT)
          .toMatchObject({ type: 'error', code: 'unavailable' });

        const before = phones[0].acknowledged.length;
        await cluster.start();
        for (const [code] of await Promise.all(closes)) expect(code).toBe(CHAT_CLOSE_CODES.missedEvents);
        await expect.poll(() => phones[0].acknowledged.length, PATIENT).toBeGreaterThan(before);
      }

      const [speaker, listener] = await openSockets();
      listener.send({ type: 'message', body: 'After' });
      await expect.poll(() => speaker.frames, PATIENT).toMatchObject([{ message: { body: 'After' } }]);

      running = false;
      expect((await uploading).filter(({ status }) => status === 'rejected')).toEqual([]);
      for (const phone of phones) await phone.expectAllStoredOnce(servers[1].url);
      expect(
        new Set(phones.flatMap(({ statuses }) => [...statuses].filter((status) => status >= 300))),
      ).toEqual(new Set([503]));
      for (const server of servers) expect((await server.stop()).code).toBe(0);
    },
  );
}
