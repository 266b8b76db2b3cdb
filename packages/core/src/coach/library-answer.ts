import { joinWithAnd } from '../contract';
import { goalNote, type Candidates } from '../generation';

const SUGGESTIONS = 3;

/** The coach's answer when no model is connected: it says so, and points to exercises. */
export function libraryAnswer(candidates: Candidates): { body: string; exercise_ids: string[] } {
  const { exercises, wanted, goal } = candidates;
  const suggested = exercises.slice(0, Math.min(SUGGESTIONS, wanted.size || SUGGESTIONS));
  const titles = joinWithAnd(suggested.map((exercise) => exercise.title));
  const sentences = [
    'No AI model is connected, so I can only search the exercise library.',
    goalNote(candidates),
    suggested.length === 0 && 'Nothing there fits that and your preferences.',
    suggested.length > 0 && `${wanted.size > 0 ? 'Best matches' : 'Best for your preferences'}: ${titles}.`,
    goal.avoided.length > 0 && 'For pain or an injury, ask your clinician what is safe.',
  ];
  return { body: sentences.filter(Boolean).join(' '), exercise_ids: suggested.map(({ id }) => id) };
}
