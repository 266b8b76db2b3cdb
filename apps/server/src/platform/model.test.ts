import { afterEach, expect, test, vi } from 'vitest';
import { CANNED_ADVICE, FAILURES, says, startMockModel } from '../testing/model';
import { useMockModel } from '../testing/use-model';
import { createLog } from './log';
import { createModel } from './model';
import { readSettings, type Environment } from './settings';

const mock = useMockModel();
const QUESTION = [{ role: 'user' as const, content: 'My private words' }];

function connect(env: Environment = {}) {
  const logged: string[] = [];
  const settings = readSettings('local', { LLM_URL: mock.url, ...env });
  const model = createModel(settings, createLog(settings, { write: (line) => logged.push(line) }))!;
  return { model, logged };
}

afterEach(() => vi.unstubAllEnvs());

test('sends the model, the key and the schema', async () => {
  mock.behave(says('{}'));
  await connect({ LLM_MODEL: 'small', LLM_API_KEY: 'secret' }).model.complete(QUESTION, { type: 'object' });
  expect(mock.requests).toMatchObject([
    {
      headers: { authorization: 'Bearer secret' },
      body: {
        model: 'small',
        messages: QUESTION,
        response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
      },
    },
  ]);
});

test.each([
  ['', '/v1'],
  ['/', '/v1'],
  ['/v1/', '/v1'],
  ['/v1/chat/completions', '/v1'],
  ['/llm/v1', '/llm/v1'],
])('an address that ends in "%s" works', async (ending, base) => {
  expect(await connect({ LLM_URL: mock.url + ending }).model.complete(QUESTION)).toBe(CANNED_ADVICE);
  expect(mock.requests[0]!.path).toBe(`${base}/chat/completions`);
});

test.each([
  says('<think>Hmm {1}.</think>\n\nWalk.'),
  says('Hmm.</think>Walk.'),
  says('Walk.', 'stop', { reasoning_content: 'Hmm.' }),
  says(' Wa\0lk.\n'),
])('gives the answer alone (%#)', async (behaviour) => {
  mock.behave(behaviour);
  expect(await connect().model.complete(QUESTION)).toBe('Walk.');
});

test.each(FAILURES)(
  'when %s, it asks once, and logs why without the words',
  async (name, behaviour, reason) => {
    mock.behave(behaviour);
    const { model, logged } = connect(name.includes('hangs') ? { LLM_TIMEOUT_SEC: '1' } : {});
    expect(await model.complete(QUESTION)).toBeNull();
    expect(mock.requests.length).toBeLessThan(2);
    expect(logged.join()).toContain(reason);
    expect(logged.join()).not.toContain('private');
  },
);

test('it reaches only LLM_URL: OPENAI_* variables and redirects lead nowhere', async () => {
  const elsewhere = await startMockModel();
  const variables = {
    OPENAI_BASE_URL: elsewhere.url,
    OPENAI_API_KEY: 'leaked',
    OPENAI_ORG_ID: 'leaked',
    OPENAI_PROJECT_ID: 'leaked',
    OPENAI_CUSTOM_HEADERS: 'x-extra: leaked',
  };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  mock.behave((response) => response.writeHead(307, { location: elsewhere.url }).end());

  expect(connect({ ...variables, LLM_URL: '' }).model).toBeNull();
  expect(await connect(variables).model.complete(QUESTION)).toBeNull();
  await elsewhere.stop();
  expect(mock.requests).toHaveLength(1);
  expect(JSON.stringify(mock.requests)).not.toMatch(/leaked|authorization/);
  expect(elsewhere.requests).toEqual([]);
});

test.each([
  ['LLM_URL', '127.0.0.1:8080'],
  ['LLM_URL', 'http://me:secret@127.0.0.1'],
  ['LLM_TIMEOUT_SEC', '600'],
  ['HELP_CONTACTS', '999'],
  ['HELP_CONTACTS', '{"emergency_number":"999"}'],
])('a bad %s names itself: %s', (name, value) => {
  expect(() => readSettings('local', { [name]: value })).toThrow(`${name} must`);
});
