import { randomUUID } from 'node:crypto';
import { LIMITS } from '@veteran-fitness/core/contract';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { exercises } from '../../platform/database/schema';
import type { Member } from '../../testing';
import { useServer } from '../../testing/use-server';
import { sampleExercise, storeCatalogue } from '../catalogue/testing/store';

const server = useServer();
const march = sampleExercise({ duration_sec: 300 });
const draft = sampleExercise({ published: false });
const curatedId = randomUUID();
const item = ({ id }: { id: string }, rest_sec = 0) => ({ exercise_id: id, rest_sec });
const titles = async (member: Member, path: string) =>
  (await member.get(path)).body.items.map((routine: { title: string }) => routine.title);

beforeAll(() =>
  storeCatalogue(server.db, {
    exercises: [march, draft],
    routines: [{ id: curatedId, title: 'Curated', items: [item(march)] }],
  }),
);

test('a saved routine is ranked with the rest for its owner, and nobody else sees or deletes it', async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const items = [item(march, 15), item(march)];
  const saved = await owner.post('/routines', { title: ' Mine ', items, goal_text: 'Knees', owner_id: null });
  expect(saved.status).toBe(201);
  expect(saved.body).toMatchObject({ title: 'Mine', owner_id: owner.id, source: 'generated', items });

  expect((await owner.get('/routines/mine')).body).toEqual({ items: [saved.body], next_cursor: null });
  expect(await titles(owner, '/routines')).toEqual(['Mine', 'Curated']);
  expect(await titles(owner, '/routines?q=mine')).toEqual(['Mine']);
  expect(await titles(other, '/routines')).toEqual(['Curated']);
  expect(await titles(other, '/routines/mine')).toEqual([]);
  expect((await owner.get('/catalogue')).body.routines).toHaveLength(1);

  expect((await other.delete(`/routines/${saved.body.id}`)).status).toBe(404);
  expect((await owner.delete(`/routines/${curatedId}`)).status).toBe(404);
  expect((await owner.delete(`/routines/${saved.body.id}`)).status).toBe(204);
  expect(await titles(owner, '/routines')).toEqual(['Curated']);
});

test('a draft and an unknown exercise are refused alike, by their position', async () => {
  const member = await server.member();
  for (const refused of [draft, { id: randomUUID() }]) {
    const { status, body } = await member.post('/routines', {
      title: 'Mine',
      items: [item(march), item(refused)],
    });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      'items.1.exercise_id': 'Exercise 2 of this routine is not in the library.',
    });
  }
  expect(await titles(member, '/routines/mine')).toEqual([]);
});

test.each([
  ['title', { title: '  ', items: [item(march)] }],
  ['items', { title: 'Mine', items: [] }],
  ['items.0.rest_sec', { title: 'Mine', items: [item(march, -1)] }],
  ['goal_text', { title: 'Mine', items: [item(march)], goal_text: 'x'.repeat(201) }],
])('a bad %s is named', async (field, routine) => {
  const { status, body } = await (await server.member()).post('/routines', routine);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('a double tap saves one routine, whatever the letter case of its ids', async () => {
  const member = await server.member();
  const ids = [march.id, march.id, march.id.toUpperCase()];
  const replies = await Promise.all(
    ids.map((id) => member.post('/routines', { title: 'Once', items: [item({ id })] })),
  );
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(await titles(member, '/routines/mine')).toEqual(['Once']);
});

test('a routine drops a withdrawn exercise, is scored on the rest, and gets it back later', async () => {
  const reach = sampleExercise({ duration_sec: 300 });
  await storeCatalogue(server.db, { exercises: [reach] });
  const member = await server.member();
  await member.post('/routines', { title: 'Pair', items: [item(march), item(reach)] });
  const ranked = async () => (await member.get('/routines?q=pair')).body.items[0];
  const setVetted = (vetted: boolean) =>
    server.db.update(exercises).set({ vetted }).where(eq(exercises.id, reach.id));

  await setVetted(false);
  expect(await ranked()).toMatchObject({
    items: [item(march)],
    dropped: 1,
    total_sec: 300,
    fit: { score: 3 },
  });
  await setVetted(true);
  expect(await ranked()).toMatchObject({ dropped: 0, total_sec: 600, fit: { score: 5 } });
});

test('saves at the same moment stop at the limit, and all that are kept fit on one page', async () => {
  const member = await server.member();
  const save = (index: number) =>
    member.post('/routines', { title: `Routine ${index}`, items: [item(march)] });
  const replies = await Promise.all(
    Array.from({ length: LIMITS.personalRoutines + 3 }, (_, index) => save(index)),
  );
  expect(replies.filter(({ status }) => status !== 201).map(({ body }) => body.code)).toEqual(
    Array(3).fill('too_many_routines'),
  );
  expect(await titles(member, `/routines/mine?limit=${LIMITS.pageSize}`)).toHaveLength(
    LIMITS.personalRoutines,
  );
});
