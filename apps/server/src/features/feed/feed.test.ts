import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { profiles } from '../../platform/database/schema';
import { bodyOf, type Member } from '../../testing';
import { useServer } from '../../testing/use-server';
import { setHidden } from '../community/moderation';
import { badTexts, commentOn, postBy } from '../community/testing/writing';

const server = useServer();
const two = () =>
  Promise.all([server.member({ display_name: 'Ana' }), server.member({ display_name: 'Ben' })]);
const read = async (member: Member, path: string) => bodyOf(await member.get(path));
const idsAt = async (member: Member, path: string) =>
  (await read(member, path)).items.map((item: { id: string }) => item.id);

describe('posts', () => {
  test('they list newest first, and a new one does not shift the next page', async () => {
    const [ana, ben] = await two();
    for (const body of ['one', 'two', 'three']) await postBy(ana, body);

    const first = await read(ben, '/posts?limit=2');
    expect(first.items).toMatchObject([{ body: 'three', author_name: 'Ana', kind: 'text' }, { body: 'two' }]);
    expect(JSON.stringify(first)).not.toContain(ana.email);
    await postBy(ana, 'four');
    expect((await read(ben, `/posts?limit=1&cursor=${first.next_cursor}`)).items).toMatchObject([
      { body: 'one' },
    ]);
  });

  test('text is kept as typed, and its length counts code points', async () => {
    const ana = await server.member();
    for (const body of ['💪'.repeat(1000), `<b>Hi</b> '; DROP TABLE posts; --\nsecond line`]) {
      const { id } = await postBy(ana, ` ${body}\n`);
      expect((await read(ana, `/posts/${id}`)).body).toBe(body);
    }
  });

  test('a post or comment sent again under its id is stored once, and no one else can take that id', async () => {
    const [ana, ben] = await two();
    const post = await postBy(ana);
    for (const path of ['/posts', `/posts/${post.id}/comments`]) {
      const draft = { id: randomUUID(), body: 'Only once' };
      const replies = await Promise.all([1, 2, 3].map(() => ben.post(path, draft)));
      expect(replies.map((reply) => reply.body.id)).toEqual([draft.id, draft.id, draft.id]);
      expect((await ana.post(path, draft)).status).toBe(409);
    }
    expect((await read(ana, `/posts/${post.id}`)).comment_count).toBe(1);
  });
});

test('only its author edits or deletes a post or comment', async () => {
  const [ana, ben] = await two();
  const post = await postBy(ana, 'First');
  const comment = await commentOn(post, ana, 'First');

  for (const path of [`/comments/${comment.id}`, `/posts/${post.id}`]) {
    expect((await ben.patch(path, { body: 'Mine now' })).status).toBe(403);
    expect((await ben.delete(path)).status).toBe(403);
    expect((await ana.patch(path, { body: 'First' })).body.edited_at).toBeNull();
    expect((await ana.patch(path, { body: 'Second' })).body).toMatchObject({
      body: 'Second',
      edited_at: expect.any(String),
    });
    expect((await ana.delete(path)).status).toBe(204);
    expect((await ana.patch(path, { body: 'Third' })).status).toBe(404);
  }
  expect((await ben.put(`/posts/${post.id}/like`)).status).toBe(404);
});

test('each member likes a post once, its author too', async () => {
  const [ana, ben] = await two();
  const path = `/posts/${(await postBy(ana)).id}`;
  await ben.put(`${path}/like`);
  expect((await ben.put(`${path}/like`)).body).toEqual({ like_count: 1, liked: true });
  expect(await read(ana, path)).toMatchObject({ like_count: 1, liked: false });
  expect((await ana.put(`${path}/like`)).body).toEqual({ like_count: 2, liked: true });
  await ben.delete(`${path}/like`);
  expect((await ben.delete(`${path}/like`)).body).toEqual({ like_count: 1, liked: false });
  expect((await read(ana, '/posts')).items[0]).toMatchObject({ like_count: 1, liked: true });
});

describe('hidden content', () => {
  test('a hidden comment is counted for no one, and shown only to its author', async () => {
    const [ana, ben] = await two();
    const post = await postBy(ana);
    const path = `/posts/${post.id}`;
    const rude = await commentOn(post, ben);
    const kind = await commentOn(post, ana);

    await setHidden(server.platform, 'comment', rude.id, true);
    await setHidden(server.platform, 'comment', rude.id, true);
    expect(await idsAt(ana, `${path}/comments`)).toEqual([kind.id]);
    expect((await ben.patch(`/comments/${rude.id}`, { body: 'Edited' })).body.hidden).toBe(true);
    expect((await read(ben, `${path}/comments`)).items).toMatchObject([{ hidden: true }, { hidden: false }]);
    expect((await read(ben, path)).comment_count).toBe(1);

    await setHidden(server.platform, 'comment', rude.id, false);
    expect((await read(ana, path)).comment_count).toBe(2);
    await setHidden(server.platform, 'comment', rude.id, true);
    await ben.delete(`/comments/${rude.id}`);
    expect((await read(ana, path)).comment_count).toBe(1);
  });

  test('to others, a hidden post does not exist', async () => {
    const [ana, ben] = await two();
    const { id } = await postBy(ana);
    await setHidden(server.platform, 'post', id, true);

    expect(await idsAt(ben, '/posts')).not.toContain(id);
    const replies = await Promise.all([
      ben.get(`/posts/${id}`),
      ben.get(`/posts/${id}/comments`),
      ben.post(`/posts/${id}/comments`, { body: 'Hello' }),
      ben.put(`/posts/${id}/like`),
      ben.delete(`/posts/${id}`),
      ben.post('/reports', { target_type: 'post', target_id: id, reason: 'Spam' }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(404));
    expect((await read(ana, '/posts')).items[0]).toMatchObject({ id, hidden: true });
  });
});

test('a suspended member reads, reports and deletes, but adds and edits nothing', async () => {
  const ana = await server.member();
  const post = await postBy(ana);
  const comment = await commentOn(post, ana);
  await server.db.update(profiles).set({ suspended: true }).where(eq(profiles.id, ana.id));

  const text = { body: 'Hello' };
  const refusals = await Promise.all([
    ana.post('/posts', text),
    ana.patch(`/posts/${post.id}`, text),
    ana.put(`/posts/${post.id}/like`),
    ana.post(`/posts/${post.id}/comments`, text),
    ana.patch(`/comments/${comment.id}`, text),
  ]);
  expect(refusals).toMatchObject(Array(5).fill({ status: 403, body: { code: 'suspended' } }));
  expect(await idsAt(ana, '/posts')).toContain(post.id);
  const report = { target_type: 'post', target_id: post.id, reason: 'Spam' };
  expect((await ana.post('/reports', report)).status).toBe(201);
  expect((await ana.delete(`/comments/${comment.id}`)).status).toBe(204);
  expect((await ana.delete(`/posts/${post.id}`)).status).toBe(204);
});

test('empty, blank, over-long and NUL-bearing text gets a 400 that names the cause', async () => {
  const ana = await server.member();
  const post = await postBy(ana);
  const comment = await commentOn(post, ana);
  const routes = [
    ['POST', '/posts', 'body', badTexts('Post', 1000)],
    ['PATCH', `/posts/${post.id}`, 'body', badTexts('Post', 1000)],
    ['POST', `/posts/${post.id}/comments`, 'body', badTexts('Comment', 500)],
    ['PATCH', `/comments/${comment.id}`, 'body', badTexts('Comment', 500)],
    ['POST', '/reports', 'reason', badTexts('Reason', 500)],
    ['PUT', '/push-token', 'token', badTexts('Token', 4096)],
  ] as const;

  for (const [method, path, field, cases] of routes) {
    for (const [text, message] of cases) {
      const reply = await ana.request(method, path, {
        target_type: 'post',
        target_id: post.id,
        [field]: text,
      });
      expect(reply).toMatchObject({ status: 400, body: { message, fields: { [field]: message } } });
    }
  }
  expect(await read(ana, `/posts/${post.id}`)).toEqual({ ...post, comment_count: 1 });
});
