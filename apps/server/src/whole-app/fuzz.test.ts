import { once } from 'node:events';
import { apiError } from '@veteran-fitness/core/schemas/common';
import { clientFrame } from '@veteran-fitness/core/schemas/community';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { afterEach, expect, test } from 'vitest';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { limits } from '../platform/database/schema';
import { insertMember } from '../testing';
import { hostileValues, mutations, type JsonSchema } from '../testing/hostile-values';
import { localScene } from '../testing/local-scene';
import { requestLine, rightfulActor, ROUTE_TABLE, type Example } from '../testing/route-table';
import { useServer } from '../testing/use-server';

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const logged: string[] = [];
const server = useServer({ starterLibrary: true, onLog: (line) => logged.push(line) });
afterEach(() => expect(logged.splice(0).slice(0, 3)).toEqual([]));

type Spoiler = (valid: Example) => Example & { raw?: { type: string; payload: string | Buffer } };

const asText = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
const RAW_BODIES = [
  ['application/json', `"${'a'.repeat(2_000_000)}"`],
  ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['application/json', '{"__proto__":{"role":"moderator"}}'],
  ['application/json', '{"body":'],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00, 0x7b])],
  ['text/plain', 'hello'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\ncontent-disposition: form-data; name="file"; filename="a.mp4"\r\n\r\ncut',
  ],
  [';;', 'hello'],
] as const;

/** Every way to spoil a valid request that the route's OpenAPI description suggests. */
function* spoilersOf(route: string, valid: Example, seed: number): Generator<Spoiler> {
  const [method, pattern] = route.split(' ');
  const paths = server.app.swagger().paths as Record<string, Record<string, never>>;
  const { parameters = [], requestBody } = (paths[pattern.replace(/:(\w+)/, '{$1}')]?.[
    method.toLowerCase()
  ] ?? {}) as {
    parameters?: { name: string; in: string; schema: JsonSchema }[];
    requestBody?: { content: Record<string, { schema: JsonSchema }> };
  };
  if (pattern.endsWith('*')) parameters.push({ name: '*', in: 'path', schema: { type: 'string' } });

  for (const [index, { name, in: place, schema }] of parameters.entries()) {
    for (const text of hostileValues(schema, seed + index).map(asText)) {
      if (place === 'path') yield (request) => ({ ...request, param: encodeURIComponent(text) });
      else yield (request) => ({ ...request, query: { ...request.query, [name]: text } });
    }
  }
  const bodySchema = requestBody?.content['application/json']?.schema;
  for (const mutate of bodySchema ? mutations(valid.body, bodySchema, seed) : []) {
    yield (request) => ({ ...request, body: mutate(request.body as never) as object });
  }
  for (const [type, payload] of method === 'GET' ? [] : RAW_BODIES)
    yield (request) => ({ ...request, raw: { type, payload } });
  yield (request) => ({ ...request, query: { ...request.query, ['__proto__']: 'x', 'limit[]': '1' } });
}

test.for(
  Object.entries(ROUTE_TABLE).map(([route, routeCase], index) => ({ route, routeCase, seed: SEED + index })),
)('$route answers any input with success or a clear refusal', async ({ route, routeCase, seed }) => {
  const scene = await localScene(server);
  const moderator = await insertMember(server, { role: 'moderator' });
  const makeValid = async () => (await routeCase.example?.(scene)) ?? {};
  let valid = await makeValid();
  const failures = [];

  for (const spoil of [...spoilersOf(route, valid, seed)]) {
    const request = spoil(valid);
    const { token } = { ...scene, moderator }[rightfulActor(routeCase)];
    const reply = await server.app.inject({
      ...(requestLine(route, request) as InjectOptions),
      headers: { authorization: `Bearer ${token}`, 'content-type': request.raw?.type ?? 'application/json' },
      payload: request.raw?.payload ?? JSON.stringify(request.body),
    });
    const status = reply.statusCode;
    const isClear = status < 400 || apiError.safeParse(reply.json()).success;
    const namesNoField = status === 400 && !request.raw && !routeCase.alsoAdmitted && !reply.json().fields;
    // A 401 or 429 would mean that the input never reached the route.
    const isWrong =
      status === 401 || status === 429 || (status >= 500 && !routeCase.alsoAdmitted?.includes(status));
    if (isWrong || !isClear || namesNoField)
      failures.push(`${status} ${reply.body.slice(0, 100)} for ${JSON.stringify(request).slice(0, 300)}`);

    if (route.startsWith('GET')) continue;
    await server.db.delete(limits);
    if (status >= 400) continue;
    if (routeCase.signsOut || route.includes('/staff/')) scene.owner = await insertMember(server);
    valid = await makeValid();
  }
  expect(failures).toEqual([]);
});

test('each malformed frame gets one answer, and the socket goes on working', async () => {
  const { socket, frames } = await (await insertMember(server)).openSocket();
  const messageSchema = z.toJSONSchema(clientFrame.options[0], { io: 'input' }) as JsonSchema;
  const valid = { type: 'message', body: 'Hello' };
  const sent = [
    ...[...mutations(valid, messageSchema, SEED)].map(
      (mutate) => JSON.stringify(mutate(valid as never)) ?? '',
    ),
    ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.uint8Array()), { seed: SEED, numRuns: 40 }),
    '['.repeat(8000) + ']'.repeat(8000),
    JSON.stringify(valid),
  ].filter((frame) => Buffer.byteLength(frame) <= 16_384);

  for (const frame of sent) {
    server.advanceClock(10_000);
    socket.send(frame);
    await once(socket, 'message');
  }
  socket.close();
  expect(frames).toHaveLength(sent.length);
  expect(new Set(frames.map((frame) => frame.code ?? frame.type))).toEqual(
    new Set(['invalid_input', 'message']),
  );
  expect(frames.at(-1).message.body).toBe('Hello');
});

test.each([
  ['a huge frame', (socket) => socket.send('a'.repeat(100_000))],
  ['text that is not UTF-8', (socket) => socket.send(Buffer.from([0xc3, 0x28]), { binary: false })],
  ['an unmasked frame', (socket) => socket.send('{}', { mask: false })],
] satisfies [string, (socket: WebSocket) => void][])('%s closes that socket alone', async (_name, spoil) => {
  const [bystander, sender] = await Promise.all(
    [1, 2].map(async () => (await insertMember(server)).openSocket()),
  );
  spoil(sender.socket);
  await once(sender.socket, 'close');
  bystander.send({ type: 'ping' });
  await once(bystander.socket, 'message');
  expect(bystander.frames).toEqual([{ type: 'pong' }]);
  bystander.socket.close();
});
