import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { reports } from '../../platform/database/schema';
import { useServer } from '../../testing/use-server';
import { joinChat } from '../community/testing/join-chat';
import { commentOn, postBy } from '../community/testing/writing';

const server = useServer();
const reportsOn = (id: string) => server.db.select().from(reports).where(eq(reports.target_id, id));

test('a post, a comment and a chat message can each be reported', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const post = await postBy(ana);
  const chat = await joinChat(ana);
  chat.say('Hello');
  const targets = { post, comment: await commentOn(post, ana), message: (await chat.received(1))[0].message };

  for (const [target_type, { id, body }] of Object.entries(targets)) {
    const sent = { target_type, target_id: id, reason: 'Unkind' };
    expect((await ben.post('/reports', sent)).body).toMatchObject({
      ...sent,
      reporter_id: ben.id,
      status: 'open',
    });
    expect(await reportsOn(id)).toMatchObject([{ target_body: body, target_author_id: ana.id }]);
    expect((await ben.post('/reports', { ...sent, target_id: randomUUID() })).status).toBe(404);
  }
});

test('a member has one open report on a post, whose text outlasts an edit and a delete', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const { id } = await postBy(ana, 'Something rude');
  const report = (reason: string) => ben.post('/reports', { target_type: 'post', target_id: id, reason });

  await Promise.all([report('Rude'), report('Rude')]);
  await ana.patch(`/posts/${id}`, { body: 'Something nice' });
  await report('Rude, then edited');
  await ana.delete(`/posts/${id}`);
  expect(await reportsOn(id)).toMatchObject([{ target_body: 'Something rude', reason: 'Rude, then edited' }]);

  await ana.delete('/profile');
  expect(await reportsOn(id)).toEqual([]);
});
