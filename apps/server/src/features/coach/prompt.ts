import type { Candidates } from '@veteran-fitness/core/generation';
import type { CoachMessage } from '@veteran-fitness/core/schemas/coach';
import { roomAfter, TOKENS_PER_MESSAGE, tokensIn, type ModelMessage } from '../../platform/model';
import { describeSituation } from '../generation/prompt';

const NAMED_EXERCISES = 15;

function instructions({ ranking, exercises }: Candidates): string {
  const titles = exercises.slice(0, NAMED_EXERCISES).map((exercise) => exercise.title);
  return `You are a fitness coach for military veterans, many of them older, injured or seated.
Answer in plain, respectful words, in under 150 words, without Markdown.
Give general fitness information only. Never diagnose or advise on medicines: send questions about pain, injury or illness to a clinician.
If anything suggests an emergency or thoughts of suicide, urge the member to use the app's "Get help now" button at once.
The member: ${describeSituation(ranking.situation)}
Suggest only these exercises, from the app's library: ${titles.join('; ') || 'none'}.`;
}

/** `history` is newest first, in pairs. Old exchanges make way, since Ollama cuts a long prompt without a word. */
export function conversation(
  candidates: Candidates,
  history: Pick<CoachMessage, 'role' | 'body'>[],
  question: string,
): ModelMessage[] {
  const system = instructions(candidates);
  let room = roomAfter(system, question);
  const fitting = history.filter(({ body }) => (room -= tokensIn(body) + TOKENS_PER_MESSAGE) >= 0);
  // Many chat templates refuse a conversation that does not start with the user.
  if (fitting.at(-1)?.role === 'assistant') fitting.pop();
  return [
    { role: 'system', content: system },
    ...fitting.reverse().map(({ role, body }) => ({ role, content: body })),
    { role: 'user', content: question },
  ];
}
