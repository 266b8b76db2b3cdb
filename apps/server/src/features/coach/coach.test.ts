import { describe, expect, test } from 'vitest';
import { roomAfter } from '../../platform/model';
import { CANNED_ADVICE, FAILURES, says, type Member } from '../../testing';
import { useMockModel } from '../../testing/use-model';
import { useServer } from '../../testing/use-server';

const ask = (member: Member, message: unknown) => member.post('/coach', { message });
const historyOf = async (member: Member): Promise<string[]> =>
  (await member.get('/coach?limit=200')).body.items.map((message: { body: string }) => message.body);

describe('with a model', () => {
  const model = useMockModel();
  const server = useServer(() => ({ env: { LLM_URL: model.url }, starterLibrary: true }));
  const lastSent = () => model.requests.at(-1)!.body.messages;
  const [, modelIsLoading] = FAILURES[0]!;

  test('history is kept for its member alone, newest first and paged, until they clear it', async () => {
    const [member, other] = [await server.member(), await server.member()];
    expect((await ask(member, ' How often? ')).body.reply).toBe(CANNED_ADVICE);
    await ask(other, 'Mine');
    expect(JSON.stringify(lastSent())).not.toMatch(
      new RegExp(`How often|Member \\d|${other.email}|${other.id}`),
    );

    const first = (await member.get('/coach?limit=1')).body;
    const second = (await member.get(`/coach?limit=1&cursor=${first.next_cursor}`)).body;
    expect([...first.items, ...second.items]).toMatchObject([
      { role: 'assistant', body: CANNED_ADVICE, source: 'model' },
      { role: 'user', body: 'How often?', source: null },
    ]);
    expect((await member.delete('/coach')).status).toBe(204);
    expect(await historyOf(member)).toEqual([]);
    expect(await historyOf(other)).toEqual([CANNED_ADVICE, 'Mine']);
  });

  test('the last 20 messages are the context', async () => {
    const member = await server.member();
    for (let number = 1; number <= 13; number++) await ask(member, `Question ${number}`);
    const earlier = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12].flatMap((number) => [
      `Question ${number}`,
      CANNED_ADVICE,
    ]);
    expect(
      lastSent()
        .slice(1)
        .map(({ content }) => content),
    ).toEqual([...earlier, 'Question 13']);
  });

  test('long messages give way in whole exchanges, and the instructions never do', async () => {
    const member = await server.member();
    model.behave(says('Take it slowly. '.repeat(60)));
    for (let count = 0; count < 11; count++) await ask(member, 'What next? '.repeat(90));
    expect(roomAfter(...lastSent().map(({ content }) => content))).toBeGreaterThanOrEqual(0);
    expect(
      lastSent()
        .map(({ role }) => role)
        .join(),
    ).toMatch(/^system(,user,assistant){2,9},user$/);
  });

  test('a reply is stored as plain text, whatever it holds', async () => {
    const member = await server.member();
    model.behave(says('**Walk** <b>daily</b>\0 \ud83d'));
    expect((await ask(member, 'What?')).status).toBe(200);
    expect((await historyOf(member))[0]).toBe('Walk <b>daily</b> \ufffd');
  });

  test('thirty a day: a failure uses none, clearing resets none, and an emergency is always answered', async () => {
    const member = await server.member();
    server.setClock('2027-03-01T23:30:00Z');
    model.behave(modelIsLoading);
    expect(await ask(member, 'Hello')).toMatchObject({ status: 503, body: { code: 'coach_failed' } });
    expect(await historyOf(member)).toEqual([]);
    expect((await ask(member, 'I passed out')).body.reply).toContain('emergency services on 911');

    model.reset();
    const replies = await Promise.all(Array.from({ length: 32 }, () => ask(member, 'Hello')));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(30);
    expect((await historyOf(member)).slice(0, 60)).toEqual(Array(30).fill([CANNED_ADVICE, 'Hello']).flat());
    await member.delete('/coach');
    expect((await ask(member, 'Hello')).body.message).toMatch(/today's 30 coach questions.* in \d+ minutes/);
    expect(await ask(member, 'I don’t want to be here anymore')).toMatchObject({
      status: 200,
      body: { reply: expect.stringContaining('988'), messages: [{ source: 'safety' }, { role: 'user' }] },
    });
    expect(model.requests).toHaveLength(30);
  });
});

describe("with no model, and the operator's own numbers", () => {
  const contacts = { emergency_number: '999', crisis_name: 'Help Line', crisis_number: '0800 000' };
  const server = useServer({ starterLibrary: true, env: { HELP_CONTACTS: JSON.stringify(contacts) } });

  test('the coach says so, and points to exercises that the member can do', async () => {
    const member = await server.member({ location: 'chair' });
    const { reply, messages } = (await ask(member, 'What can I do for my neck?')).body;
    expect(reply).toMatch(/^No AI model is connected.*Seated Neck Stretch and Seated Neck Turns\.$/);
    expect(messages[0]).toMatchObject({ source: 'library', exercise_ids: Array(2).fill(expect.any(String)) });

    const sore = (await ask(member, 'My neck hurts')).body.reply;
    expect(sore).toContain('ask your clinician');
    expect(sore).not.toContain('Seated Neck');
  });

  test('a member who is in a chair just for today is pointed to seated exercises', async () => {
    const member = await server.member({ location: 'home' });
    const message = 'What helps with balance?';
    const { messages } = (await member.post('/coach', { message, location: 'chair' })).body;
    const seated = (await member.get('/exercises?location=chair&limit=200')).body.items.map(({ id }) => id);
    expect(messages[0].exercise_ids).toHaveLength(3);
    expect(seated).toEqual(expect.arrayContaining(messages[0].exercise_ids));
  });

  test('the phone and the emergency wording get those numbers', async () => {
    const member = await server.member();
    expect((await member.get('/help')).body).toEqual(contacts);
    expect((await ask(member, 'My chest hurts')).body.reply).toContain('emergency services on 999');
  });

  test.each([
    ['', "Question can't be empty."],
    [' \n\u200b', "Question can't be empty."],
    ['x'.repeat(1001), 'Question can have at most 1000 characters.'],
    ['a\0b', "Question has a character that can't be saved."],
    [5, expect.stringContaining('must be text')],
  ])('bad text gets a clear 400 (%#)', async (typed, message) => {
    expect(await ask(await server.member(), typed)).toMatchObject({ status: 400, body: { message } });
  });
});
