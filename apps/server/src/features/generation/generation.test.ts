import { beforeAll, describe, expect, test } from 'vitest';
import { cannedWorkouts, FAILURES, listedIn, says, startServer, type Reply } from '../../testing';
import { useMockModel } from '../../testing/use-model';
import { useServer } from '../../testing/use-server';
import { sampleExercise, storeCatalogue } from '../catalogue/testing/store';

const FAILED = { code: 'generation_failed', message: "Couldn't build workouts right now. Try again." };
const idsIn = ({ body }: Reply): string[] =>
  body.options.flatMap((option: Reply['body']) =>
    option.items.map((item: Reply['body']) => item.exercise_id),
  );

describe('with a model', () => {
  const model = useMockModel();
  const server = useServer(() => ({ env: { LLM_URL: model.url } }));
  const seated = ['A', 'B', 'C', 'D', 'E', 'F'].map((title) =>
    sampleExercise({ title, locations: ['chair'] }),
  );
  const others = [
    sampleExercise({ title: 'Standing' }),
    sampleExercise({ title: 'Unvetted', locations: ['chair'], vetted: false }),
    sampleExercise({ title: 'Unpublished', locations: ['chair'], published: false }),
    sampleExercise({ title: 'Needs two', locations: ['chair'], equipment: ['bands', 'dumbbells'] }),
  ];
  const seatedMember = () =>
    server.member({ location: 'chair', equipment: ['dumbbells'], session_minutes: 5 });
  beforeAll(() => storeCatalogue(server.db, { exercises: [...others, ...seated] }));

  test('Acceptance check 7: an unknown id from the model never reaches an option', async () => {
    const member = await seatedMember();
    const reply = await member.post('/generate');
    expect(reply.body).toMatchObject({ source: 'model', options: Array(3).fill({ total_sec: 285 }) });
    expect(seated.map(({ id }) => id)).toEqual(expect.arrayContaining(idsIn(reply)));
    expect((await member.post('/routines', reply.body.options[0])).status).toBeLessThan(300);
  });

  test('the model is shown only what the member can do, and nothing that names them', async () => {
    const member = await seatedMember();
    await member.put('/profile', { display_name: 'Pat Doe', branch: 'Navy' });
    await member.post('/generate', { goal_text: 'Tie my shoes' });
    expect(listedIn(model.requests[0]!).map(({ title }) => title)).toEqual(seated.map(({ title }) => title));
    const sent = JSON.stringify(model.requests);
    expect(sent).toContain('Tie my shoes');
    expect(sent).not.toMatch(new RegExp(`Pat Doe|Navy|${member.email}|${member.id}|${member.token}`));
  });

  test("today's situation takes the place of the profile's", async () => {
    const member = await seatedMember();
    const { body } = await member.post('/generate', {
      equipment: ['full_gym'],
      location: 'home',
      session_minutes: 45,
    });
    const titles = listedIn(model.requests[0]!).map(({ title }) => title);
    expect([titles[0], titles.at(-1), titles.length]).toEqual(['Standing', 'Needs two', 8]);
    expect(body.options[0].total_sec).toBe(2685);
  });

  test('JSON is found behind reasoning, a fence and chatter', async () => {
    model.behave((response, request) =>
      says(`<think>{maybe}</think>Sure!\n\`\`\`json\n${cannedWorkouts(request)}\n\`\`\`\nEnjoy.`)(
        response,
        request,
      ),
    );
    expect((await (await seatedMember()).post('/generate')).body.options).toHaveLength(3);
  });

  test('every failure gives the failure text and uses none of the ten', async () => {
    const member = await seatedMember();
    const useless = ['I cannot help.', '{"options":[]}', '{"options":[{"exercise_ids":[1,99,98,97]}]}'];
    const quick = FAILURES.filter(([name]) => !name.includes('hangs')).map(([, behaviour]) => behaviour);
    for (const behaviour of [...quick, ...useless.map((text) => says(text))]) {
      model.behave(behaviour);
      expect(await member.post('/generate')).toMatchObject({ status: 422, body: FAILED });
    }
    model.reset();
    expect((await member.post('/generate')).status).toBe(200);
  });
});

describe('with no model', () => {
  const server = useServer({ starterLibrary: true });

  test('options come from the ranking, and say what became of the goal', async () => {
    const member = await server.member();
    const { body } = await member.post('/generate', { goal_text: ' shoulders ' });
    expect(body).toMatchObject({ source: 'library', goal_note: 'Looked for “shoulders”.' });
    expect(body.options).toHaveLength(3);
    expect((await member.post('/generate', { goal_text: 'zzzz' })).body.goal_note).toMatch(
      /^No exercise name/,
    );
    expect((await member.post('/generate', { goal_text: ' \n' })).body.goal_note).toBeNull();
  });

  test('ten a day, even when asked at once, and again after midnight UTC', async () => {
    const member = await server.member();
    server.setClock('2027-03-01T19:00:00Z');
    const replies = await Promise.all(Array.from({ length: 13 }, () => member.post('/generate')));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
    expect(replies.find(({ status }) => status === 429)!.body.message).toBe(
      "You've used today's 10 workout generations. They reset at midnight UTC, in about 5 hours.",
    );
    expect((await (await server.member()).post('/generate')).status).toBe(200);
    server.setClock('2027-03-02T00:00:01Z');
    expect((await member.post('/generate')).status).toBe(200);
  });

  test.each([
    [{ goal_text: 'x'.repeat(201) }, 'Goal can have at most 200 characters.'],
    [{ goal_text: 'a\0b' }, "Goal has a character that can't be saved."],
    [{ equipment: [] }, 'Choose at least one kind of equipment.'],
    [{ session_minutes: 7 }, 'Session minutes must be one of: 5, 10, 15, 20, 30, 45.'],
  ])('bad input gets a clear 400 (%#)', async (body, message) => {
    expect(await (await server.member()).post('/generate', body)).toMatchObject({
      status: 400,
      body: { message },
    });
  });

  test('an empty library gives the failure text', async ({ onTestFinished }) => {
    const empty = await startServer();
    onTestFinished(() => empty.stop());
    expect(await (await empty.member()).post('/generate')).toMatchObject({ status: 422, body: FAILED });
  });
});
