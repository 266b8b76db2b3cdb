import { LIMITS } from '@veteran-fitness/core/contract';
import {
  buildOptions,
  candidatesFor,
  GENERATION_FAILED,
  goalNote,
  type Candidates,
} from '@veteran-fitness/core/generation';
import { generateReply, generateRequest, type WorkoutOption } from '@veteran-fitness/core/schemas/coach';
import { ApiError } from '../../platform/errors';
import type { Feature } from '../../platform/http/feature';
import { currentCatalogue } from '../catalogue/current';
import { dailyLimit, spendingOne } from './daily-limit';
import { optionsIn, promptFor, REPLY_SCHEMA } from './prompt';

const GENERATIONS = dailyLimit('workout generations', LIMITS.generationsPerDay);
const NO_MATCH = 'No exercise name matched your words, so these follow your preferences.';

export const generation: Feature = async (app, { db, limiter, log, model }) => {
  async function optionsFor(candidates: Candidates, goalText: string): Promise<WorkoutOption[]> {
    if (candidates.exercises.length === 0) return [];
    if (!model) return buildOptions(candidates, Math.random);
    const prompt = promptFor(candidates, goalText);
    const reply = await model.complete(prompt.messages, REPLY_SCHEMA);
    if (reply === null) return [];
    const options = optionsIn(reply, prompt, candidates.ranking.situation.session_minutes);
    if (options.length === 0) log.warn("The model's reply held no valid workout.");
    return options;
  }

  app.post(
    '/generate',
    { config: { access: 'member' }, schema: { body: generateRequest, response: { 200: generateReply } } },
    ({ caller, member, body: { goal_text, ...changes } }) =>
      spendingOne(limiter, GENERATIONS, member.id, async () => {
        const goalText = goal_text ?? '';
        const { prepared } = await currentCatalogue(db, caller);
        const candidates = candidatesFor(prepared, { ...member, ...changes }, goalText);
        const options = await optionsFor(candidates, goalText);
        if (options.length === 0) throw new ApiError(422, 'generation_failed', GENERATION_FAILED);
        return {
          options,
          source: model ? ('model' as const) : ('library' as const),
          goal_note: goalNote(candidates) ?? (goalText && !model ? NO_MATCH : null),
        };
      }),
  );
};
