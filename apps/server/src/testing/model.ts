import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelRequest {
  path: string;
  headers: IncomingHttpHeaders;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: { messages: { role: string; content: string }[] } & Record<string, any>;
}

export type Behaviour = (response: ServerResponse, request: ModelRequest) => void;
export type MockModel = Awaited<ReturnType<typeof startMockModel>>;

export const UNKNOWN_EXERCISE_ID = '00000000-0000-4000-8000-000000000000';
export const CANNED_ADVICE = 'Two or three short sessions a week is a good start.';

const sends =
  (status: number, body: unknown): Behaviour =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

/** llama.cpp puts parsed reasoning in `reasoning_content`, and Ollama in `reasoning`. */
export const says = (content: string | null, finish_reason = 'stop', extra: object = {}) =>
  sends(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason, message: { role: 'assistant', content, ...extra } }],
    usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 },
  });

/** The exercises that a request for workouts lists. */
export function listedIn({ body }: ModelRequest) {
  return [...body.messages[0]!.content.matchAll(/^(\d+)\|([^|]+)\|\w+\|\w+\|(\d+)\|/gm)].map(
    ([, id, title, seconds]) => ({ id: Number(id), title: title!, seconds: Number(seconds) }),
  );
}

/** Three workouts of about the length that was asked for, each with one unknown id among the listed ones. */
export function cannedWorkouts(request: ModelRequest) {
  const listed = listedIn(request);
  const count = Number(request.body.messages[0]!.content.match(/about (\d+) ids/)![1]);
  const options = ['First', 'Second', 'Third'].map((name, offset) => {
    const ids = Array.from({ length: count }, (_, step) => listed[(offset + step) % listed.length]!.id);
    return {
      title: `${name} Canned Workout`,
      exercise_ids: [ids[0], UNKNOWN_EXERCISE_ID, ...ids.slice(1)],
      rest_sec: 15,
    };
  });
  return JSON.stringify({ options });
}

export const canned: Behaviour = (response, request) =>
  says(request.body.response_format ? cannedWorkouts(request) : CANNED_ADVICE)(response, request);

/** Each way in which llama.cpp or Ollama gives no usable answer, with what the log should say. */
export const FAILURES: [name: string, behaviour: Behaviour, logged: string][] = [
  [
    'llama.cpp is still loading',
    sends(503, { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } }),
    'answered 503',
  ],
  [
    "llama.cpp's context overflows",
    sends(400, {
      error: {
        code: 400,
        message: 'request (5000 tokens) exceeds the available context size (2048 tokens), try increasing it',
        type: 'exceed_context_size_error',
        n_prompt_tokens: 5000,
        n_ctx: 2048,
      },
    }),
    'answered 400',
  ],
  [
    'Ollama lacks the model',
    sends(404, {
      error: { message: 'model "x" not found', type: 'not_found_error', param: null, code: null },
    }),
    'answered 404',
  ],
  ['the reply is empty', says(''), 'is empty'],
  ['the reply is null', says(null), 'is empty'],
  ['reasoning uses up the reply', says('', 'length', { reasoning: 'Let me think.' }), 'cut off'],
  ['the reply is cut off', says('{"options":[{"title":"Half', 'length'), 'cut off'],
  ['reasoning is never closed', says('<think>Let me think.'), 'is empty'],
  ['the reply has no choices', sends(200, { choices: [] }), 'not a chat completion'],
  ['a web page answers', (response) => response.end('<html>Welcome</html>'), 'No chat server'],
  ['the connection drops', (response) => response.destroy(), 'No chat server'],
  ['it hangs', () => undefined, 'No answer came'],
  ['it hangs halfway', (response) => response.writeHead(200).write('{"choices":'), 'No answer came'],
];

/** A stand-in for a model's server, on loopback. It gives canned replies until told to `behave` otherwise. */
export async function startMockModel() {
  const requests: ModelRequest[] = [];
  let behaviour = canned;
  const server = createServer(async (incoming, response) => {
    const body = (await json(incoming)) as ModelRequest['body'];
    const request = { path: incoming.url!, headers: incoming.headers, body };
    requests.push(request);
    behaviour(response, request);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    behave: (next: Behaviour) => void (behaviour = next),
    reset() {
      behaviour = canned;
      requests.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
