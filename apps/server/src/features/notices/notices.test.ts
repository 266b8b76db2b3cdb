import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pushTokens } from '../../platform/database/schema';
import { bodyOf, type Member } from '../../testing';
import { useServer } from '../../testing/use-server';
import { setHidden } from '../community/moderation';
import { commentOn, postBy } from '../community/testing/writing';
import { NOTICES_KEPT } from './notices';

const server = useServer();
const noticesOf = async (member: Member) => bodyOf(await member.get('/notices')).items;

async function finishWorkout(member: Member) {
  const started_at = new Date().toISOString();
  const session = { started_at, local_date: started_at.slice(0, 10), minutes: 5, completed: true };
  bodyOf(await member.post('/sessions', { ...session, client_id: randomUUID() }));
}

test("a reply gives the post's author a notice, which only they can clear", async () => {
  const [ana, ben] = [await server.member(), await server.member({ display_name: 'Ben' })];
  const post = await postBy(ana);
  await commentOn(post, ana);
  await commentOn(post, ben);

  const notices = await noticesOf(ana);
  expect(notices).toMatchObject([{ kind: 'reply', body: 'New reply from Ben.', post_id: post.id }]);
  expect(await noticesOf(ben)).toEqual([]);
  await ben.delete(`/notices/${notices[0].id}`);
  expect(await noticesOf(ana)).toEqual(notices);
  await ana.delete(`/notices/${notices[0].id}`);
  expect(await noticesOf(ana)).toEqual([]);
});

test('a milestone gives one notice', async () => {
  const ana = await server.member();
  await finishWorkout(ana);
  await finishWorkout(ana);
  expect(await noticesOf(ana)).toMatchObject([{ kind: 'milestone', body: 'New milestone: First workout.' }]);
});

test.each([
  ['notify_replies', 'notify_milestones', 'milestone'],
  ['notify_milestones', 'notify_replies', 'reply'],
])('%s switches off its own kind alone', async (setting, otherSetting, otherKind) => {
  const ana = await server.member({ [setting]: false });
  await finishWorkout(ana);
  await commentOn(await postBy(ana), await server.member());

  await ana.put('/profile', { [setting]: true });
  expect(await noticesOf(ana)).toMatchObject([{ kind: otherKind }]);
  await ana.put('/profile', { [otherSetting]: false });
  expect(await noticesOf(ana)).toEqual([]);
});

test('a notice goes when its reply is hidden or deleted', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const post = await postBy(ana);
  await setHidden(server.platform, 'comment', (await commentOn(post, ben)).id, true);
  await ben.delete(`/comments/${(await commentOn(post, ben)).id}`);
  expect(await noticesOf(ana)).toEqual([]);
});

test('only the latest notices are kept', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const [early, late] = [await postBy(ana), await postBy(ana)];
  await commentOn(early, ben);
  for (let count = 0; count < NOTICES_KEPT; count++) await commentOn(late, ben);
  expect(await noticesOf(ana)).toMatchObject(Array(NOTICES_KEPT).fill({ post_id: late.id }));
});

test('a new push token replaces the last', async () => {
  const ana = await server.member();
  await ana.put('/push-token', { token: 'first' });
  expect((await ana.put('/push-token', { token: 'second' })).status).toBe(204);
  const stored = await server.db.select().from(pushTokens).where(eq(pushTokens.user_id, ana.id));
  expect(stored).toMatchObject([{ token: 'second' }]);
});
