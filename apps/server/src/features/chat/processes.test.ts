import { CHAT_CLOSE_CODES } from '@veteran-fitness/core/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HAS_POSTGRES, onPostgres, spawnServer, type ServerProcess } from '../../testing';
import { useServer } from '../../testing/use-server';
import { setHidden } from '../community/moderation';
import { joinChat } from '../community/testing/join-chat';

const here = useServer();
// The embedded database belongs to one process, so there both ends are this server.
let there: Pick<ServerProcess, 'signIn' | 'member'> = here;
let other: ServerProcess | undefined;

beforeAll(async () => {
  if (onPostgres && HAS_POSTGRES) there = other = await spawnServer({ env: here.database.env });
});
afterAll(() => other?.stop());

test(`Acceptance check 9: a message reaches a member on ${onPostgres ? 'another' : 'the same'} server process`, async () => {
  const [ana, ben] = [await joinChat(await here.member()), await joinChat(await there.member())];
  ana.say('Good morning');
  const [{ message }] = await ben.received(1);
  expect(message.body).toBe('Good morning');
  ben.say('And to you');
  expect((await ana.received(2))[1].message.body).toBe('And to you');

  await setHidden(here.platform, 'message', message.id, true);
  expect((await ben.received(3))[2]).toEqual({ type: 'hidden', id: message.id });
});

if (onPostgres) {
  test('the limit and a sign-out hold across processes', async () => {
    const ana = await here.member();
    const [phone, tablet] = [await joinChat(ana), await joinChat(await there.signIn(ana.email))];
    for (const device of [phone, tablet]) for (const body of 'abcde') device.say(body);

    await expect.poll(() => phone.frames.length + tablet.frames.length, { timeout: 20_000 }).toBe(15);
    expect(phone.frames.filter((frame) => frame.type === 'message')).toHaveLength(5);

    await ana.post('/auth/sign-out');
    expect(await tablet.closed).toBe(CHAT_CLOSE_CODES.signedOut);
  });

  test('a process that may have missed events closes its sockets, so that their apps catch up', async () => {
    const member = await there.member();
    const before = await joinChat(member);
    await here.db.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND (query LIKE 'LISTEN%' OR query = 'SELECT 1')`);
    expect(await before.closed).toBe(CHAT_CLOSE_CODES.missedEvents);

    const after = await joinChat(member);
    after.say('Back again');
    expect((await after.received(1))[0].message.body).toBe('Back again');
  });
}
