import { z } from 'zod';
import type { Log } from './log';
import type { Settings } from './settings';

const CONTEXT_TOKENS = 4096;
const REPLY_TOKENS = 900;
/** What a chat template adds around a message. */
export const TOKENS_PER_MESSAGE = 8;

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The operator's language model. */
export interface Model {
  /**
   * A whole answer without its reasoning, or null after logging why there is none. llama.cpp enforces the
   * schema but does not show it to the model, so the messages must describe it too.
   */
  complete(messages: ModelMessage[], jsonSchema?: object): Promise<string | null>;
}

/** A high guess, as the tokenizer is unknown: four letters make a token, and any other mark is one or two. */
export function tokensIn(text: string): number {
  const pieces = text.match(/[a-z]{1,4}|[^ ]/gi) ?? [];
  return pieces.length + Math.ceil((text.match(/[^\0-\x7f]/g)?.length ?? 0) / 2);
}

/** How many more tokens a prompt that holds these messages can take. */
export function roomAfter(...contents: string[]): number {
  const used = contents.reduce((sum, content) => sum + tokensIn(content) + TOKENS_PER_MESSAGE, 0);
  return CONTEXT_TOKENS - REPLY_TOKENS - used;
}

/** Its message never quotes a prompt or a reply, so it is safe to log. */
class ModelFailure extends Error {}

const completion = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

/** Some chat templates open the tag in the prompt, so a reply may hold only the closing one. */
function withoutReasoning(content: string): string {
  return content.split('</think>').at(-1)!.split('<think>')[0]!;
}

function answerIn(body: unknown): string {
  const choice = completion.safeParse(body).data?.choices[0];
  if (!choice) throw new ModelFailure('The reply is not a chat completion.');
  // Half an answer may lack the very warning that it was leading to.
  if (choice.finish_reason === 'length') throw new ModelFailure('The reply was cut off.');
  // Postgres cannot store a NUL.
  const answer = withoutReasoning(choice.message.content ?? '')
    .replaceAll('\0', '')
    .trim();
  if (!answer) throw new ModelFailure('The reply is empty.');
  return answer;
}

/** Takes a server's address, its API's, or the route's own. */
function endpointAt(address: string): URL {
  const endpoint = new URL(address);
  const base = endpoint.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  endpoint.pathname = `${base || '/v1'}/chat/completions`;
  return endpoint;
}

/**
 * Null when no model is set. This is one plain request, since OpenAI's own client adds headers from OPENAI_*
 * variables whatever it is told.
 */
export function createModel(settings: Settings, log: Log): Model | null {
  const { LLM_URL, LLM_MODEL, LLM_API_KEY, LLM_TIMEOUT_SEC } = settings;
  if (!LLM_URL) return null;
  const endpoint = endpointAt(LLM_URL);

  async function ask(request: object, signal: AbortSignal): Promise<string> {
    const response = await fetch(endpoint, {
      method: 'POST',
      signal,
      // Following a redirect would carry a member's words to another host.
      redirect: 'manual',
      headers: {
        'content-type': 'application/json',
        ...(LLM_API_KEY && { authorization: `Bearer ${LLM_API_KEY}` }),
      },
      body: JSON.stringify({ model: LLM_MODEL, max_tokens: REPLY_TOKENS, ...request }),
    });
    if (response.ok) return answerIn(await response.json());
    await response.body?.cancel();
    throw new ModelFailure(`Its server answered ${response.status}.`);
  }

  return {
    async complete(messages, schema) {
      const signal = AbortSignal.timeout(LLM_TIMEOUT_SEC * 1000);
      const response_format = schema && { type: 'json_schema', json_schema: { name: 'reply', schema } };
      try {
        return await ask({ messages, response_format }, signal);
      } catch (error) {
        const unreadable = signal.aborted
          ? `No answer came within ${LLM_TIMEOUT_SEC} s.`
          : 'No chat server answers at LLM_URL.';
        log.warn(`The model failed. ${error instanceof ModelFailure ? error.message : unreadable}`);
        return null;
      }
    },
  };
}
