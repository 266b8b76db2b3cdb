import { beforeEach, expect, test } from 'vitest';
import { bodyOf, type Member } from '../../../testing';
import { useServer } from '../../../testing/use-server';

const server = useServer();
let moderator: Member;
let author: Member;
let reader: Member;
let post: { id: string };

beforeEach(async () => {
  moderator = await server.moderator();
  author = await server.member({ display_name: 'Author' });
  reader = await server.member({ display_name: 'Reader' });
  post = bodyOf(await author.post('/posts', { body: 'Buy my pills' }));
});

const list = async (path: string) => bodyOf(await moderator.get(`/staff/${path}`)).items;
const groupOf = async (id: string) =>
  (await list('reports?limit=200')).find((group: { id: string }) => group.id === id);
const report = async (by: Member, target_id = post.id, target_type = 'post') =>
  bodyOf(await by.post('/reports', { target_type, target_id, reason: 'Spam' }));
const decide = (decision: string, more = {}) =>
  moderator.post(`/staff/reports/${post.id}/decision`, { decision, ...more });
const readerSeesPost = async () => (await reader.get(`/posts/${post.id}`)).status === 200;

test('reports are grouped by target, each with the text as it was reported', async () => {
  await report(reader);
  await author.patch(`/posts/${post.id}`, { body: 'Good morning' });
  await report(await server.member());
  expect(await groupOf(post.id)).toMatchObject({
    author: { display_name: 'Author' },
    target: { body: 'Good morning', hidden: false },
    reports: [{ reporter_name: 'Reader', target_body: 'Buy my pills' }, { target_body: 'Good morning' }],
  });
});

test('paging through reports meets each target once, longest wait first', async () => {
  const later = bodyOf(await author.post('/posts', { body: 'Later' }));
  for (const by of [reader, await server.member()]) for (const { id } of [post, later]) await report(by, id);
  const ids: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = bodyOf(await moderator.get(`/staff/reports?limit=1&cursor=${cursor}`));
    ids.push(page.items[0].id);
    cursor = page.next_cursor;
  }
  expect(ids.slice(-2)).toEqual([post.id, later.id]);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each([
  ['dismiss', { visible: true, suspended: false, recorded: ['dismiss'] }],
  ['hide', { visible: false, suspended: false, recorded: ['hide'] }],
  ['suspend', { visible: false, suspended: true, recorded: ['suspend', 'hide'] }],
])(
  '%s settles the reports in one step, and is recorded once',
  async (decision, { visible, suspended, recorded }) => {
    await report(reader);
    bodyOf(await decide(decision));
    expect((await decide(decision)).body.code).toBe('already_decided');

    expect(await groupOf(post.id)).toBeUndefined();
    expect(await readerSeesPost()).toBe(visible);
    expect((await author.get('/profile')).body.suspended).toBe(suspended);
    expect(await list(`actions?limit=${recorded.length}`)).toMatchObject(
      recorded.map((action) => ({ action, staff_email: 'moderator@example.test', member_name: 'Author' })),
    );
  },
);

test('a dismissal leaves open a report that came after the moderator looked', async () => {
  await report(reader);
  const read_until = (await groupOf(post.id)).reports[0].created_at;
  await report(await server.member({ display_name: 'Latecomer' }));
  bodyOf(await decide('dismiss', { read_until }));
  expect((await groupOf(post.id)).reports).toMatchObject([{ reporter_name: 'Latecomer' }]);
});

test('deleting a reported post does not save its author from suspension', async () => {
  await report(reader);
  await author.delete(`/posts/${post.id}`);
  expect(await groupOf(post.id)).toMatchObject({ target: null, reports: [{ target_body: 'Buy my pills' }] });
  bodyOf(await decide('suspend'));
  expect((await author.post('/posts', { body: 'Again' })).body.code).toBe('suspended');

  bodyOf(await moderator.patch(`/staff/members/${author.id}`, { suspended: false }));
  bodyOf(await author.post('/posts', { body: 'Sorry' }));
});

test('Acceptance check 11: a comment that a moderator hides is absent, and the count drops', async () => {
  const comment = bodyOf(await author.post(`/posts/${post.id}/comments`, { body: 'Rude' }));
  await report(reader, comment.id, 'comment');
  for (const [hidden, count] of [
    [true, 0],
    [true, 0],
    [false, 1],
  ] as const) {
    expect(bodyOf(await moderator.patch(`/staff/comments/${comment.id}`, { hidden })).hidden).toBe(hidden);
    expect((await reader.get(`/posts/${post.id}`)).body.comment_count).toBe(count);
    expect((await reader.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(count);
  }
  expect(await groupOf(comment.id)).toBeUndefined();
});

test('hiding a message and suspending its author both reach open chats', async () => {
  const [writing, watching] = [await author.openSocket(), await reader.openSocket()];
  const arrives = (frames: unknown[], frame: object) =>
    expect.poll(() => frames, { timeout: 20_000 }).toContainEqual(expect.objectContaining(frame));
  writing.send({ type: 'message', body: 'Rude' });
  await arrives(watching.frames, { type: 'message' });

  const [{ id }] = await list('messages');
  bodyOf(await moderator.patch(`/staff/messages/${id}`, { hidden: true }));
  await arrives(watching.frames, { type: 'hidden', id });

  bodyOf(await moderator.patch(`/staff/members/${author.id}`, { suspended: true }));
  writing.send({ type: 'message', body: 'Ruder' });
  await arrives(writing.frames, { type: 'error', code: 'suspended' });
});

test('staff cannot be suspended, so a moderator cannot lock themselves out', async () => {
  expect((await moderator.patch(`/staff/members/${moderator.id}`, { suspended: true })).status).toBe(403);
  expect((await moderator.get('/profile')).body.suspended).toBe(false);
});

test('lists filter by state and author, search text as typed, and show no address', async () => {
  const odd = bodyOf(await author.post('/posts', { body: 'Gave 100% today' }));
  await moderator.patch(`/staff/posts/${post.id}`, { hidden: true });
  expect(await list('posts?q=%25')).toMatchObject([{ id: odd.id, author_name: 'Author' }]);
  expect(await list(`posts?author_id=${author.id}&hidden=true&q=PILLS`)).toMatchObject([{ id: post.id }]);

  const members = await list('members?q=read&suspended=false');
  expect(members[0].id).toBe(reader.id);
  expect(JSON.stringify(members)).not.toContain('@');
});
