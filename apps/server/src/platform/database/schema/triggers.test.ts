import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../../testing/use-server';
import { comments, exercises, installation, likes, posts, routineItems, routines } from '.';

const server = useServer();

test('the catalogue version changes with each write to an exercise or a curated routine, and no other', async () => {
  const { db } = server;
  const version = async () => (await db.select().from(installation))[0].catalogue_version;
  async function renews(write: PromiseLike<unknown>) {
    const before = await version();
    await write;
    return (await version()) !== before;
  }

  const exercise_id = crypto.randomUUID();
  const exercise = { title: 'Reach', category: 'chair', difficulty: 'gentle', duration_sec: 30 } as const;
  expect(await renews(db.insert(exercises).values({ ...exercise, id: exercise_id, locations: [] }))).toBe(
    true,
  );
  expect(await renews(db.update(exercises).set({ vetted: true }))).toBe(true);

  for (const owner_id of [null, (await server.member()).id]) {
    const id = crypto.randomUUID();
    const writes = [
      db.insert(routines).values({ id, owner_id, title: 'Morning', source: 'curated' }),
      db
        .insert(routineItems)
        .values([0, 1].map((position) => ({ routine_id: id, exercise_id, position, rest_sec: 0 }))),
      db.update(routineItems).set({ rest_sec: 5 }),
      db.delete(routineItems).where(eq(routineItems.position, 1)),
      db.update(routines).set({ published: true }),
      db.delete(routines),
    ];
    for (const write of writes) expect(await renews(write), write.toSQL().sql).toBe(owner_id === null);
  }
  expect(await renews(db.delete(exercises))).toBe(true);
});

test("a post's counts follow its likes and its comments that are not hidden", async () => {
  const { db } = server;
  const { id } = await server.member();
  const [post] = await db.insert(posts).values({ author_id: id, body: 'Hello' }).returning();
  const like = db.insert(likes).values({ post_id: post.id, user_id: id }).onConflictDoNothing();
  const comment = (body: string) => db.insert(comments).values({ post_id: post.id, author_id: id, body });
  const hide = (hidden: boolean) => db.update(comments).set({ hidden }).where(eq(comments.body, 'a'));

  const steps: [PromiseLike<unknown>, number, number][] = [
    [like, 1, 0],
    [like, 1, 0],
    [comment('a'), 1, 1],
    [comment('b'), 1, 2],
    [hide(true), 1, 1],
    [hide(true), 1, 1],
    [hide(false), 1, 2],
    [hide(true), 1, 1],
    [db.delete(comments), 1, 0],
    [db.delete(likes), 0, 0],
  ];
  for (const [write, like_count, comment_count] of steps) {
    await write;
    expect(await db.select().from(posts)).toMatchObject([{ like_count, comment_count }]);
  }
});
