import { randomUUID } from 'node:crypto';
import { catalogue } from '@veteran-fitness/core/schemas/catalogue';
import { rankedExercisePage, rankedRoutinePage } from '@veteran-fitness/core/schemas/ranked';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { exercises, routineItems, routines } from '../../platform/database/schema';
import { onPostgres, startServer, type Member, type Reply } from '../../testing';
import { useServer } from '../../testing/use-server';
import { sampleExercise, storeCatalogue } from './testing/store';

const titles = ({ body }: Reply) => body.items.map((item: { title: string }) => item.title);
const itemsOf = (...steps: { id: string }[]) => steps.map(({ id }) => ({ exercise_id: id, rest_sec: 0 }));

describe('a fixed catalogue', () => {
  const server = useServer();
  const seated = sampleExercise({
    title: 'Seated "Plié" 💪',
    category: 'chair',
    locations: ['chair', 'home'],
  });
  const pushUp = sampleExercise({ title: 'Wall Push-Up', category: 'strength', duration_sec: 300 });
  const curl = sampleExercise({
    title: 'Curl',
    category: 'strength',
    equipment: ['dumbbells'],
    aliases: ['Biceps'],
  });
  const walk = sampleExercise({ title: 'Walk', difficulty: 'moderate', locations: ['outdoors'] });
  const hidden = [sampleExercise({ published: false }), sampleExercise({ vetted: false })];
  let member: Member;

  beforeAll(async () => {
    await storeCatalogue(server.db, {
      exercises: [{ ...seated, pending_video_key: 'unconfirmed' }, pushUp, curl, walk, ...hidden],
      routines: [
        { title: 'Seated', items: itemsOf(seated) },
        { title: 'Standing', items: itemsOf(pushUp, pushUp) },
        { title: 'Weights', items: itemsOf(curl, seated) },
        { title: 'Draft', items: itemsOf(seated), published: false },
        { title: 'Holds a draft', items: itemsOf(hidden[0]!, seated) },
      ],
    });
    member = await server.member({ location: 'chair', goals: ['strength'] });
  });

  test.each(['/catalogue', '/exercises', '/routines', '/routines/mine'])('%s needs a token', async (path) => {
    expect((await server.get(path)).status).toBe(401);
  });

  test('/catalogue holds what members may see, and no field beyond its schema', async () => {
    const { body } = await member.get('/catalogue');
    const { exercises, routines } = catalogue.parse(body);
    expect(body).toEqual({ exercises, routines });
    expect(exercises.map(({ id }) => id).sort()).toEqual(
      [seated, pushUp, curl, walk].map(({ id }) => id).sort(),
    );
    expect(routines.map(({ title }) => title).sort()).toEqual(['Seated', 'Standing', 'Weights']);
    expect(routines.find(({ title }) => title === 'Weights')?.items).toEqual(itemsOf(curl, seated));
  });

  test("exercises come in the caller's order, each with its fit, exactly as the schema says", async () => {
    const reply = await member.get('/exercises');
    expect(reply.body).toEqual(rankedExercisePage.parse(reply.body));
    expect(titles(reply)).toEqual([seated.title, 'Wall Push-Up', 'Walk', 'Curl']);
    expect(reply.body).toMatchObject({
      total: 4,
      next_cursor: null,
      items: [2, 1, 0, 0].map((score, index) => ({ fit: { score, eligible: index < 3 } })),
    });
    expect(reply.body.items[3].fit.missing_equipment).toEqual(['dumbbells']);

    const lifter = await server.member({ equipment: ['full_gym'], goals: ['strength'] });
    const forLifter = await lifter.get('/exercises');
    expect(titles(forLifter)).toEqual(['Curl', 'Wall Push-Up', seated.title, 'Walk']);
    expect(forLifter.body.items[0].fit).toMatchObject({ score: 3, missing_equipment: [] });
  });

  test.each([
    ['q=pushups', ['Wall Push-Up'], false],
    ['q=bicep', ['Curl'], false],
    ['q=crul', ['Curl'], true],
    ['q=%25', [], false],
    ['category=strength,%20mobility', ['Wall Push-Up', 'Walk', 'Curl'], false],
    ['category=strength&category=mobility&max_sec=60', ['Walk', 'Curl'], false],
    ['equipment=bodyweight&category=strength', ['Wall Push-Up'], false],
    ['difficulty=moderate&q=&location=', ['Walk'], false],
    ['location=outdoors,gym', ['Walk'], false],
  ])('/exercises?%s', async (query, expected, close_matches) => {
    const reply = await member.get(`/exercises?${query}`);
    expect(titles(reply)).toEqual(expected);
    expect(reply.body).toMatchObject({ total: expected.length, close_matches });
  });

  test('routines come by score, and Home puts the seated one first and leaves out the one that needs equipment', async () => {
    const all = await member.get('/routines');
    expect(titles(all)).toEqual(['Standing', 'Seated', 'Weights']);
    expect(rankedRoutinePage.parse(all.body).items[0]).toMatchObject({ total_sec: 600, fit: { score: 3 } });

    const home = await member.get('/routines?view=home');
    expect(titles(home)).toEqual(['Seated', 'Standing']);
    expect(home.body).toMatchObject({ total: 2, notice: expect.stringContaining('The nearest is “Seated”') });
    expect(titles(await member.get('/routines?view=home&q=pushup'))).toEqual(['Standing']);
  });

  test.each(['/exercises', '/routines'])('%s pages through the same list', async (path) => {
    const first = await member.get(`${path}?limit=2`);
    const second = await member.get(`${path}?limit=2&cursor=${first.body.next_cursor}`);
    expect([...titles(first), ...titles(second)]).toEqual(titles(await member.get(path)));
    expect(second.body.next_cursor).toBeNull();
  });

  test.each([
    ['category=yoga', 'category.0'],
    ['max_sec=soon', 'max_sec'],
    ['max_sec=-1', 'max_sec'],
    ['limit=201', 'limit'],
    ['cursor=nonsense', 'cursor'],
    [`q=${'a'.repeat(101)}`, 'q'],
    ['q=a&q=b', 'q'],
    ['view=away', 'view'],
  ])('a bad query names its field: %s', async (query, field) => {
    const { status, body } = await member.get(`/routines?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});

describe('a changing catalogue', () => {
  const server = useServer();
  const change = (id: string, fields: Partial<typeof exercises.$inferInsert>) =>
    server.db.update(exercises).set(fields).where(eq(exercises.id, id));

  test('the ETag holds until something that members see changes', async () => {
    const member = await server.member();
    const draft = sampleExercise({ published: false });
    const etag = (await member.get('/catalogue')).headers.get('etag')!;
    const revalidate = async () => (await member.get('/catalogue', { 'if-none-match': etag })).status;

    await storeCatalogue(server.db, { exercises: [draft] });
    expect(await revalidate()).toBe(304);
    await change(draft.id, { published: true });
    expect(await revalidate()).toBe(200);
  });

  test('each kind of change shows on the very next request, in any process', async () => {
    // The embedded database allows one server, so there it is the same one.
    const other = onPostgres ? await startServer({ database: server.database }) : server;
    if (other !== server) onTestFinished(other.stop);
    const member = await other.member();
    const [hop, id] = [sampleExercise({ title: 'Hop' }), randomUUID()];
    const hops = async (path: string) => (await member.get(`${path}?q=hop`)).body.items;

    expect(await hops('/exercises')).toEqual([]);
    await storeCatalogue(server.db, {
      exercises: [hop],
      routines: [{ id, title: 'Hops', items: itemsOf(hop) }],
    });
    await change(hop.id, { duration_sec: 90 });
    expect(await hops('/exercises')).toMatchObject([{ duration_sec: 90 }]);
    await server.db.update(routineItems).set({ rest_sec: 10 }).where(eq(routineItems.routine_id, id));
    expect(await hops('/routines')).toMatchObject([{ total_sec: 100 }]);
    await server.db.update(routines).set({ published: false }).where(eq(routines.id, id));
    expect(await hops('/routines')).toEqual([]);
    await change(hop.id, { vetted: false });
    expect(await hops('/exercises')).toEqual([]);
  });

  test('a change between two pages neither repeats nor skips an exercise', async () => {
    const laps = ['B', 'C', 'D', 'E'].map((letter) => sampleExercise({ title: `Lap ${letter}` }));
    await storeCatalogue(server.db, { exercises: laps });
    const member = await server.member();
    const { next_cursor } = (await member.get('/exercises?q=lap&limit=2')).body;
    const secondPage = async () => titles(await member.get(`/exercises?q=lap&cursor=${next_cursor}`));

    await change(laps[1]!.id, { published: false });
    expect(await secondPage()).toEqual(['Lap D', 'Lap E']);
    await change(laps[1]!.id, { published: true });
    await storeCatalogue(server.db, { exercises: [sampleExercise({ title: 'Lap A' })] });
    expect(await secondPage()).toEqual(['Lap D', 'Lap E']);
  });
});
