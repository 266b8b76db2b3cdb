import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../../platform/errors';
import { onPostgres } from '../../testing';
import { useServer } from '../../testing/use-server';
import { setHidden } from '../community/moderation';
import { commentOn, postBy } from '../community/testing/writing';

// The embedded database runs these one at a time. On Postgres they truly race.
const server = useServer();
const crowd = (size: number) => Promise.all(Array.from({ length: size }, () => server.member()));

async function wrongCounts() {
  const { rows } = await server.db.execute(sql`
    SELECT id FROM posts
    WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = posts.id)
      OR comment_count <> (SELECT count(*) FROM comments WHERE post_id = posts.id AND NOT hidden)`);
  return rows;
}

test('twenty members who each like twice at once are counted once, and each is told a true count', async () => {
  const members = await crowd(20);
  const { id } = await postBy(members[0]!);
  const replies = await Promise.all(
    [...members, ...members].map((member) => member.put(`/posts/${id}/like`)),
  );

  expect(new Set(replies.map((reply) => reply.body.like_count)).size).toBe(20);
  expect((await members[0]!.get(`/posts/${id}`)).body.like_count).toBe(20);
});

test('counts stay right, and nothing deadlocks, when likes, comments, hiding and deletions race', async () => {
  const SIZE = 4;
  const someone = fc.nat(SIZE - 1);
  const action = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('like', 'unlike', 'comment', 'uncomment', 'hide', 'show') },
    { weight: 1, arbitrary: fc.constantFrom('deletePost', 'deleteAccount') },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(action, someone, someone), { minLength: 50 }), async (steps) => {
      const members = await crowd(SIZE);
      const posts = await Promise.all(members.map((member) => postBy(member)));
      await Promise.all(members.flatMap((member) => posts.map(({ id }) => member.put(`/posts/${id}/like`))));
      const comments = await Promise.all(
        members.map((member) => Promise.all(posts.map((post) => commentOn(post, member)))),
      );

      const replies = await Promise.all(
        steps.map(([name, who, which]) => {
          const member = members[who]!;
          const post = `/posts/${posts[which].id}`;
          const commentId = comments[who]![which].id;
          const moderate = (hidden: boolean) =>
            setHidden(server.platform, 'comment', commentId, hidden).then(
              () => ({ status: 200 }),
              (error) => ({ status: error instanceof ApiError ? error.status : 500 }),
            );
          return {
            like: () => member.put(`${post}/like`),
            unlike: () => member.delete(`${post}/like`),
            comment: () => member.post(`${post}/comments`, { body: 'Again' }),
            uncomment: () => member.delete(`/comments/${commentId}`),
            hide: () => moderate(true),
            show: () => moderate(false),
            deletePost: () => members[which]!.delete(post),
            deleteAccount: () => member.delete('/profile'),
          }[name]();
        }),
      );
      expect(replies.filter((reply) => reply.status >= 500)).toEqual([]);
      expect(await wrongCounts()).toEqual([]);
    }),
    { seed: 6, numRuns: onPostgres ? 8 : 1, endOnFailure: true },
  );
});
