import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { bodyOf, type Member } from '../../../testing';
import { useServer } from '../../../testing/use-server';
import { loadStarterLibrary, STARTER_LIBRARY, starterId } from '../../starter-library/load';
import { addExercise, EXERCISE, storedKey } from '../testing/library';

const server = useServer();
let curator: Member;
beforeEach(async () => void (curator = await server.curator()));

async function find(client: Member, path: string, list: string, id: string) {
  return bodyOf(await client.get(path))[list].find((item: { id: string }) => item.id === id);
}
const stored = (list: string, id: string) => find(curator, '/staff/catalogue', list, id);
const seen = async (list: string, id: string) =>
  Boolean(await find(await server.member(), '/catalogue', list, id));
const addVisible = async () =>
  addExercise(curator, { video_key: await storedKey(server), vetted: true, published: true });
const itemsOf = (...exercises: { id: string }[]) =>
  exercises.map(({ id }, at) => ({ exercise_id: id, rest_sec: at * 5 }));

test('members see an exercise only while it is both vetted and published', async () => {
  const { id } = await addExercise(curator, { video_key: await storedKey(server) });
  for (const [vetted, published] of [
    [false, false],
    [true, false],
    [true, true],
    [false, true],
  ]) {
    bodyOf(await curator.patch(`/staff/exercises/${id}`, { vetted, published }));
    expect(await seen('exercises', id)).toBe(vetted && published);
  }
});

test('an edit changes only the fields sent', async () => {
  const made = await addExercise(curator, {
    aliases: [' Knee lifts '],
    equipment: ['bands'],
    caution: 'Go slowly.',
  });
  expect(made.aliases).toEqual(['Knee lifts']);
  expect(bodyOf(await curator.patch(`/staff/exercises/${made.id}`, {}))).toEqual(made);
  await curator.patch(`/staff/exercises/${made.id}`, { duration_sec: 45, caution: ' ' });
  expect(await stored('exercises', made.id)).toEqual({ ...made, duration_sec: 45, caution: null });
});

test.each([
  ['title', { title: ' ' }],
  ['duration_sec', { duration_sec: 0 }],
  ['equipment.0', { equipment: ['bodyweight'] }],
  ['locations', { category: 'balance', locations: [] }],
  ['locations', { locations: ['home'] }],
  ['published', { published: true }],
  ['video_key', { video_key: '../../secret.mp4' }],
])('a bad %s is refused by name, when creating and when editing', async (field, fields) => {
  const { id } = await addExercise(curator);
  for (const reply of [
    await curator.post('/staff/exercises', { ...EXERCISE, ...fields }),
    await curator.patch(`/staff/exercises/${id}`, fields),
  ]) {
    expect(reply.status).toBe(400);
    expect(Object.keys(reply.body.fields)).toEqual([field]);
  }
});

test("a published exercise can't lose its clip", async () => {
  const { id } = await addVisible();
  expect((await curator.patch(`/staff/exercises/${id}`, { video_key: null })).body.code).toBe(
    'clip_required',
  );
});

test('a bulk change is all or nothing, and names the exercise that stops it', async () => {
  const ready = await addExercise(curator, { video_key: await storedKey(server) });
  const bare = await addExercise(curator, { title: 'Bare' });
  const refused = await curator.patch('/staff/exercises', { ids: [ready.id, bare.id], published: true });
  expect(refused.body.message).toContain('"Bare" has no video');
  expect((await stored('exercises', ready.id)).published).toBe(false);

  bodyOf(await curator.patch('/staff/exercises', { ids: [ready.id, bare.id], vetted: true }));
  expect((await stored('exercises', bare.id)).vetted).toBe(true);
});

test('a routine is a draft until published, keeps its order, and hides with its exercise', async () => {
  const [first, second] = [await addVisible(), await addVisible()];
  const { id } = bodyOf(
    await curator.post('/staff/routines', { title: 'Morning', items: itemsOf(first, second) }),
  );
  expect(await seen('routines', id)).toBe(false);

  const items = itemsOf(second, first, second);
  expect(bodyOf(await curator.patch(`/staff/routines/${id}`, { items })).items).toEqual(items);
  bodyOf(await curator.patch('/staff/routines', { ids: [id], published: true }));
  expect(await seen('routines', id)).toBe(true);

  await curator.patch(`/staff/exercises/${first.id}`, { published: false });
  expect(await seen('routines', id)).toBe(false);
});

test('a routine with an unknown exercise is refused, and keeps what it had', async () => {
  const made = bodyOf(
    await curator.post('/staff/routines', { title: 'Kept', items: itemsOf(await addVisible()) }),
  );
  const reply = await curator.patch(`/staff/routines/${made.id}`, {
    title: 'Lost',
    items: itemsOf({ id: randomUUID() }),
  });
  expect(reply.status).toBe(400);
  expect(await stored('routines', made.id)).toEqual(made);
});

test("a member's own routine is out of a curator's reach, and keeps its exercises from being deleted", async () => {
  const [member, exercise] = [await server.member(), await addVisible()];
  const { id } = bodyOf(await member.post('/routines', { title: 'Mine', items: itemsOf(exercise) }));
  expect(await stored('routines', id)).toBeUndefined();
  expect((await curator.patch(`/staff/routines/${id}`, { title: 'Ours' })).status).toBe(404);
  expect((await curator.delete(`/staff/routines/${id}`)).status).toBe(404);
  expect((await curator.delete(`/staff/exercises/${exercise.id}`)).body.code).toBe('in_use');

  await member.delete(`/routines/${id}`);
  bodyOf(await curator.delete(`/staff/exercises/${exercise.id}`));
  expect(server.platform.media.directoryOf(exercise.video_key)).toBeUndefined();
});

test('the staff catalogue is sent again only after a change', async () => {
  const headers = { 'if-none-match': (await curator.get('/staff/catalogue')).headers.get('etag')! };
  expect((await curator.get('/staff/catalogue', headers)).status).toBe(304);
  await addExercise(curator);
  expect((await curator.get('/staff/catalogue', headers)).status).toBe(200);
});

test("a newer starter library leaves a curator's edits alone", async () => {
  await loadStarterLibrary(server.db, { visible: true });
  const exerciseId = starterId('exercise', STARTER_LIBRARY.exercises[0]!.slug);
  const routineId = starterId('routine', STARTER_LIBRARY.routines[0]!.slug);
  const changes = { title: 'Our own', video_key: await storedKey(server) };
  const exercise = bodyOf(await curator.patch(`/staff/exercises/${exerciseId}`, changes));
  const routine = bodyOf(await curator.patch(`/staff/routines/${routineId}`, { items: itemsOf(exercise) }));

  const retitled = <Item>(items: Item[]) => items.map((item) => ({ ...item, title: 'Newer' }));
  await loadStarterLibrary(
    server.db,
    { visible: true },
    {
      ...STARTER_LIBRARY,
      exercises: retitled(STARTER_LIBRARY.exercises),
      routines: retitled(STARTER_LIBRARY.routines),
    },
  );
  expect(await stored('exercises', exerciseId)).toEqual(exercise);
  expect(await stored('routines', routineId)).toEqual(routine);
  expect((await stored('exercises', starterId('exercise', STARTER_LIBRARY.exercises[1]!.slug))).title).toBe(
    'Newer',
  );
});
