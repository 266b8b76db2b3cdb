import { z } from 'zod';
import { CATEGORIES, DIFFICULTIES, EQUIPMENT, GEAR, LOCATIONS, TEXT_RULES } from '../contract';
import { REASON_KINDS } from '../ranking';
import { exercise, routine } from './catalogue';
import { choices, pageOf, pageQuery, text } from './common';

/** `a,b`, or the parameter given twice. An empty one chooses nothing. */
function commaSeparated<const Value extends string>(values: readonly Value[]) {
  const split = (given: unknown): string[] =>
    String(given)
      .split(',')
      .map((value) => value.trim())
      .filter(Boolean);
  return z.preprocess(split, choices(values)).optional().describe('Alternatives, separated by commas.');
}

export const exerciseListQuery = pageQuery.extend({
  q: text(TEXT_RULES.search).optional(),
  category: commaSeparated(CATEGORIES),
  difficulty: commaSeparated(DIFFICULTIES),
  equipment: commaSeparated(EQUIPMENT),
  location: commaSeparated(LOCATIONS),
  max_sec: z.coerce.number().int().min(1).optional(),
});

export const routineListQuery = exerciseListQuery.extend({
  view: z
    .literal('home')
    .optional()
    .describe('Only the routines that the member has the equipment for, with those at their place first.'),
});

const fit = z.object({
  score: z.int(),
  eligible: z.boolean(),
  missing_equipment: z.array(z.enum(GEAR)),
  reasons: z.array(
    z.object({
      kind: z.enum(REASON_KINDS),
      met: z.boolean(),
      points: z.int(),
      label: z.string(),
      sentence: z.string(),
    }),
  ),
});

const listSummary = {
  total: z.int(),
  close_matches: z.boolean().describe('Nothing matched `q` as typed, and these allow for a slip.'),
};

export const rankedRoutine = routine.extend({
  total_sec: z.int(),
  difficulty: z.enum(DIFFICULTIES),
  equipment: z.array(z.enum(GEAR)),
  dropped: z.int().describe('How many items a personal routine leaves out, as their exercise was withdrawn.'),
  fit,
});

export const rankedExercisePage = pageOf(exercise.extend({ fit })).extend(listSummary);
export const rankedRoutinePage = pageOf(rankedRoutine).extend({
  ...listSummary,
  notice: z
    .string()
    .nullable()
    .describe("With `view=home`, says when nothing is at the member's place or length."),
});

export type RankedRoutine = z.infer<typeof rankedRoutine>;
export type RankedExercisePage = z.infer<typeof rankedExercisePage>;
export type RankedRoutinePage = z.infer<typeof rankedRoutinePage>;
