import { once } from 'node:events';
import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import * as schema from '../../platform/database/schema';
import { bodyOf, idOfNew, newSession, onPostgres, type Member } from '../../testing';
import { useServer } from '../../testing/use-server';

const server = useServer({ starterLibrary: true });

const NOT_PERSONAL = ['exercises', 'installation', 'starter_items'];
const personalTables = Object.values(schema)
  .filter((value) => is(value, PgTable))
  .map((table) => getTableName(table))
  .filter((name) => !NOT_PERSONAL.includes(name));

async function tablesMentioning(...traces: string[]) {
  const found = [];
  for (const name of personalTables) {
    const { rows } = await server.db.execute(
      sql`SELECT 1 FROM ${sql.identifier(name)} entry WHERE entry::text ~ ${traces.join('|')}`,
    );
    if (rows.length > 0) found.push(name);
  }
  return found;
}

async function likeAndComment(member: Member, postId: string, body = 'Well done') {
  bodyOf(await member.put(`/posts/${postId}/like`));
  return idOfNew(member, `/posts/${postId}/comments`, { body });
}

test("a member with rows in every table leaves none, and others' counts are right", async () => {
  const MARK = 'Leaving Soon';
  const [leaver, friend, moderator] = [
    await server.member({ display_name: MARK }),
    await server.member(),
    await server.moderator(),
  ];
  const [exercise] = await server.db.select().from(schema.exercises).limit(1);
  const routineId = await idOfNew(leaver, '/routines', {
    title: MARK,
    items: [{ exercise_id: exercise.id, rest_sec: 0 }],
  });
  const { session } = bodyOf(await leaver.post('/sessions', newSession()));
  bodyOf(await leaver.delete(`/sessions/${session.id}`));
  bodyOf(await leaver.post('/sessions', { ...newSession(), routine_id: routineId }));

  const [theirPost, friendsPost] = [
    await idOfNew(leaver, '/posts', { body: MARK }),
    await idOfNew(friend, '/posts', { body: 'Stays' }),
  ];
  await likeAndComment(friend, theirPost);
  await likeAndComment(friend, friendsPost);
  await likeAndComment(leaver, friendsPost, MARK);
  bodyOf(
    await moderator.patch(`/staff/comments/${await likeAndComment(leaver, friendsPost, MARK)}`, {
      hidden: true,
    }),
  );
  bodyOf(await leaver.post('/reports', { target_type: 'post', target_id: friendsPost, reason: MARK }));
  bodyOf(await friend.post('/reports', { target_type: 'post', target_id: theirPost, reason: 'Spam' }));
  bodyOf(await leaver.put('/push-token', { token: MARK }));
  bodyOf(await leaver.post('/coach', { message: MARK }));
  await server.post('/auth/password', { email: leaver.email, password: 'a wrong one' });
  await server.db
    .insert(schema.signInCodes)
    .values({ email: leaver.email, code_hash: '', expires_at: new Date().toISOString() });
  const chat = await leaver.openSocket();
  chat.send({ type: 'message', body: MARK });
  await once(chat.socket, 'message');

  const traces = [leaver.id, leaver.email, routineId, theirPost, MARK];
  expect(await tablesMentioning(...traces)).toEqual(personalTables);
  expect((await friend.get(`/posts/${friendsPost}`)).body).toMatchObject({ like_count: 2, comment_count: 2 });

  const socketClosed = once(chat.socket, 'close');
  expect((await leaver.delete('/profile')).status).toBe(204);
  await socketClosed;
  expect(await tablesMentioning(...traces)).toEqual([]);
  expect((await friend.get(`/posts/${friendsPost}`)).body).toMatchObject({ like_count: 1, comment_count: 1 });
  expect((await leaver.get('/profile')).status).toBe(401);

  const again = await server.post('/auth/verify', { email: leaver.email, code: '123456' });
  expect(again.body.profile_exists).toBe(false);
  expect(again.body.user_id).not.toBe(leaver.id);
});

if (onPostgres) {
  test("members who leave at once, amid each other's likes, comments and uploads, leave the counts right", async () => {
    const members = await Promise.all(Array.from({ length: 8 }, () => server.member()));
    const postIds = await Promise.all(members.map((member) => idOfNew(member, '/posts', { body: 'Hello' })));
    for (const member of members) await Promise.all(postIds.map((id) => likeAndComment(member, id)));

    const busy = members.map(async (member) => {
      const statuses = [];
      for (const id of postIds) {
        const replies = await Promise.all([
          member.post(`/posts/${id}/comments`, { body: 'Again' }),
          member.post('/sessions', newSession(statuses.length)),
          member.post('/reports', { target_type: 'post', target_id: id, reason: 'Spam' }),
        ]);
        statuses.push(...replies.map(({ status }) => status));
      }
      return statuses;
    });
    const deletions = await Promise.all(members.slice(4).map((member) => member.delete('/profile')));
    expect(deletions.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect((await Promise.all(busy)).flat().filter((status) => status >= 500)).toEqual([]);

    expect(await tablesMentioning(...members.slice(4).map(({ id }) => id))).toEqual([]);
    for (const id of postIds.slice(0, 4)) {
      expect((await members[0].get(`/posts/${id}`)).body).toMatchObject({ like_count: 4, comment_count: 8 });
    }
  });
}
