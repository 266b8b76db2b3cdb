import { z } from 'zod';
import type { Settings } from './settings';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface CompletionOptions {
  maxTokens: number;
  /** Constrains the reply. llama.cpp does not show it to the model, so the prompt must describe it too. */
  jsonSchema?: object;
}

/** The operator's language model. */
export interface Model {
  /** A whole answer without its reasoning, or a `ModelError`. */
  complete(messages: ModelMessage[], options: CompletionOptions): Promise<string>;
}

/** Its message never quotes a prompt or a reply, so it is safe to log. */
export class ModelError extends Error {}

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
  if (!choice) throw new ModelError('The reply is not a chat completion.');
  // Half an answer may lack the very warning that it was leading to.
  if (choice.finish_reason === 'length') throw new ModelError('The reply was cut off.');
  const answer = withoutReasoning(choice.message.content ?? '').trim();
  if (!answer) throw new ModelError('The reply is empty.');
  return answer;
}

/**
 * Null when no model is set. This is one plain request, since OpenAI's own client adds headers from OPENAI_*
 * variables whatever it is told.
 */
export function createModel({ LLM_URL, LLM_MODEL, LLM_API_KEY, LLM_TIMEOUT_SEC }: Settings): Model | null {
  if (!LLM_URL) return null;
  const endpoint = new URL(LLM_URL);
  const base = endpoint.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  endpoint.pathname = `${base || '/v1'}/chat/completions`;

  return {
    async complete(messages, { maxTokens, jsonSchema }) {
      const signal = AbortSignal.timeout(LLM_TIMEOUT_SEC * 1000);
      const failed = (reason: string) => (): never => {
        throw new ModelError(signal.aborted ? `No answer came within ${LLM_TIMEOUT_SEC} s.` : reason);
      };
      const response = await fetch(endpoint, {
        method: 'POST',
        signal,
        // Following a redirect would carry a member's words to another host.
        redirect: 'manual',
        headers: {
          'content-type': 'application/json',
          ...(LLM_API_KEY && { authorization: `Bearer ${LLM_API_KEY}` }),
        },
        body: JSON.stringify({
          model: LLM_MODEL,
          messages,
          max_tokens: maxTokens,
          response_format: jsonSchema && {
            type: 'json_schema',
            json_schema: { name: 'reply', schema: jsonSchema },
          },
        }),
      }).catch(failed('Nothing answers at LLM_URL.'));

      if (!response.ok) {
        await response.body?.cancel();
        throw new ModelError(`The model's server answered ${response.status}.`);
      }
      return answerIn(await response.json().catch(failed('The reply is not JSON.')));
    },
  };
}
