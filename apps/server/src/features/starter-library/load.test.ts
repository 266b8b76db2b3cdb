import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { exercises, installation, routineItems, routines } from '../../platform/database/schema';
import { useServer } from '../../testing/use-server';
import { loadStarterLibrary, STARTER_LIBRARY, starterId, type Library } from './load';

const server = useServer();

const load = (library: Library, visible = true) => loadStarterLibrary(server.db, { visible }, library);
const version = async () => (await server.db.select().from(installation))[0].catalogue_version;

/** One exercise and one routine under a slug of their own, as each release would ship them. */
function releases() {
  const slug = randomUUID();
  const isExercise = eq(exercises.id, starterId('exercise', slug));
  const isRoutine = eq(routines.id, starterId('routine', slug));
  const isItem = eq(routineItems.routine_id, starterId('routine', slug));
  return {
    slug,
    isExercise,
    isRoutine,
    isItem,
    release: (n: number): Library => ({
      exercises: [{ ...STARTER_LIBRARY.exercises[0], slug, title: `Exercise ${n}` }],
      routines: [{ slug, title: `Routine ${n}`, items: [{ exercise: slug, rest_sec: n }] }],
      clips: { [slug]: { video_key: `${n}.mp4`, thumbnail_key: `${n}.jpg` } },
    }),
    stored: async () => ({
      exercise: (await server.db.select().from(exercises).where(isExercise))[0],
      routine: (await server.db.select().from(routines).where(isRoutine))[0],
      rests: (await server.db.select().from(routineItems).where(isItem)).map((item) => item.rest_sec),
    }),
  };
}

test('the library loads whole and once, even from processes that start together', async () => {
  await Promise.all([1, 2, 3].map(() => load(STARTER_LIBRARY)));
  expect(await server.db.$count(exercises, exercises.vetted)).toBe(STARTER_LIBRARY.exercises.length);
  expect(await server.db.$count(routines, routines.published)).toBe(STARTER_LIBRARY.routines.length);

  const before = await version();
  await load(STARTER_LIBRARY);
  expect(await version()).toBe(before);
});

test("a later release's words and clips reach items that no curator edited", async () => {
  const { release, stored } = releases();
  for (const n of [1, 2, 3]) await load(release(n));
  expect(await stored()).toMatchObject({
    exercise: { title: 'Exercise 3', video_key: '3.mp4', thumbnail_key: '3.jpg', video_kind: 'animated' },
    routine: { title: 'Routine 3' },
    rests: [3],
  });
});

test("a curator's edits stay, and the animated clip still follows the release", async () => {
  const { release, stored, isExercise, isItem } = releases();
  await load(release(1));
  await server.db.update(exercises).set({ caution: 'Mind your knees.' }).where(isExercise);
  await server.db.update(routineItems).set({ rest_sec: 45 }).where(isItem);
  for (const n of [1, 2, 3]) await load(release(n));
  expect(await stored()).toMatchObject({
    exercise: { title: 'Exercise 1', caution: 'Mind your knees.', video_key: '3.mp4' },
    routine: { title: 'Routine 1' },
    rests: [45],
  });
});

test("a curator's film is never replaced by an animation", async () => {
  const { release, stored, isExercise } = releases();
  const film = { video_key: 'film.mp4', thumbnail_key: 'film.jpg', video_kind: 'filmed' } as const;
  await load(release(1));
  await server.db.update(exercises).set(film).where(isExercise);
  await load(release(2));
  expect((await stored()).exercise).toMatchObject(film);
});

test('what a curator deleted stays deleted, and a new routine that needs it is left out', async () => {
  const { slug, release, stored, isExercise, isRoutine } = releases();
  await load(release(1));
  await server.db.delete(routines).where(isRoutine);
  await load(release(2));
  expect((await stored()).routine).toBeUndefined();

  await server.db.delete(exercises).where(isExercise);
  const later = release(3);
  later.routines.push({ ...later.routines[0], slug: `${slug}-new` });
  await load(later);
  expect((await stored()).exercise).toBeUndefined();
  expect(await server.db.$count(routines, eq(routines.id, starterId('routine', `${slug}-new`)))).toBe(0);
});

test('in production nothing shows until a curator approves it, and approved words never change', async () => {
  const { release, stored, isExercise, isRoutine } = releases();
  await load(release(1), false);
  expect(await stored()).toMatchObject({ exercise: { vetted: false }, routine: { published: false } });

  await server.db.update(exercises).set({ vetted: true }).where(isExercise);
  await server.db.update(routines).set({ published: true }).where(isRoutine);
  await load(release(2), false);
  expect(await stored()).toMatchObject({
    exercise: { title: 'Exercise 1', vetted: true },
    routine: { title: 'Routine 1', published: true },
  });
});
