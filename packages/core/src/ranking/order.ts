import { DIFFICULTIES, LIMITS, type Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import type { Entry, ExerciseShelf, PreparedCatalogue } from './catalogue';
import { once } from './lazy';
import type { ResolvedRoutine } from './resolve';
import { judgeExercise, judgeRoutine, needsOf, PASSED, scoreOf, TOP_SCORE } from './score';
import type { Needs, Verdict } from './score';

/** A catalogue in one situation's order. Read it through the lists, Home's groups and the swaps. */
export interface Ranking {
  catalogue: PreparedCatalogue;
  situation: Situation;
  needs: Needs;
  exerciseOrder: () => Entry<Exercise>[];
  routineOrder: () => Entry<ResolvedRoutine>[];
}

const VERDICTS: Verdict[] = Array.from({ length: 1 << Object.keys(PASSED).length }, (_, verdict) => verdict);

// An item's tier, by its verdict, with 0 the best. An eligible 0 still stands above a failed gate.
const EXERCISE_TIERS = VERDICTS.map((verdict) =>
  verdict & PASSED.equipment ? TOP_SCORE.routine - scoreOf(verdict) : TOP_SCORE.routine + 1,
);
const ROUTINE_TIERS = EXERCISE_TIERS.map((tier, verdict) => tier * 2 + (verdict & PASSED.place ? 0 : 1));

const INDEX_RANGE = 2 ** 24;
const LEVEL_RANGE = DIFFICULTIES.length;
const GAP_RANGE = LIMITS.routineItems * (LIMITS.exerciseSec + LIMITS.restSec);

/** The entries are already in tie-break order, so dealing them into tiers ranks them with no comparison. */
function orderExercises({ entries, kinds, kindOf }: ExerciseShelf, needs: Needs): Entry<Exercise>[] {
  const piles = EXERCISE_TIERS.map((): Entry<Exercise>[] => []);
  const pileByKind = kinds.map((traits) => piles[EXERCISE_TIERS[judgeExercise(traits, needs)]!]!);
  for (let index = 0, count = entries.length; index < count; index++) {
    pileByKind[kindOf[index]!]!.push(entries[index]!);
  }
  return ([] as Entry<Exercise>[]).concat(...piles);
}

/**
 * Each routine's tier, difficulty, distance from the target and place by title are packed into one number,
 * which the engine sorts natively. A comparison function would be interpreted on a phone.
 */
function orderRoutines(
  entries: Entry<ResolvedRoutine>[],
  needs: Needs,
  targetSec: number,
): Entry<ResolvedRoutine>[] {
  const count = entries.length;
  const keys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const { traits, level, seconds } = entries[index]!;
    const tier = ROUTINE_TIERS[judgeRoutine(traits, seconds, needs)]!;
    keys[index] =
      ((tier * LEVEL_RANGE + level) * GAP_RANGE + Math.abs(seconds - targetSec)) * INDEX_RANGE + index;
  }
  keys.sort();
  const order: Entry<ResolvedRoutine>[] = [];
  for (let index = 0; index < count; index++) order.push(entries[keys[index]! & (INDEX_RANGE - 1)]!);
  return order;
}

/** Costs nothing by itself: exercises and routines are each ordered when first listed. */
export function rankCatalogue(catalogue: PreparedCatalogue, situation: Situation): Ranking {
  const needs = needsOf(situation);
  return {
    catalogue,
    situation,
    needs,
    exerciseOrder: once(() => orderExercises(catalogue.exercises, needs)),
    routineOrder: once(() =>
      orderRoutines(catalogue.routines.entries, needs, situation.session_minutes * 60),
    ),
  };
}
