import type { Situation } from '../contract';
import type { Exercise } from '../schemas/catalogue';
import type { Entry, PreparedCatalogue } from './catalogue';
import { once } from './once';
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

/** The entries are already in tie-break order, so dealing them into tiers ranks them with no comparison. */
function dealIntoTiers<Item>(
  entries: Entry<Item>[],
  tiers: number[],
  judge: (entry: Entry<Item>) => Verdict,
): Entry<Item>[] {
  const piles = Array.from({ length: Math.max(...tiers) + 1 }, (): Entry<Item>[] => []);
  const pileFor = tiers.map((tier) => piles[tier]!);
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]!;
    pileFor[judge(entry)]!.push(entry);
  }
  return ([] as Entry<Item>[]).concat(...piles);
}

/** Gentler first, then nearer to the target. The sort is stable, so titles and ids settle the rest. */
function byNearness(entries: Entry<ResolvedRoutine>[], targetSec: number): Entry<ResolvedRoutine>[] {
  return entries
    .slice()
    .sort((a, b) => a.level - b.level || Math.abs(a.seconds - targetSec) - Math.abs(b.seconds - targetSec));
}

/** Costs nothing by itself: exercises and routines are each ordered when first listed. */
export function rankCatalogue(catalogue: PreparedCatalogue, situation: Situation): Ranking {
  const needs = needsOf(situation);
  return {
    catalogue,
    situation,
    needs,
    exerciseOrder: once(() =>
      dealIntoTiers(catalogue.exercises.entries, EXERCISE_TIERS, ({ traits }) =>
        judgeExercise(traits, needs),
      ),
    ),
    routineOrder: once(() =>
      dealIntoTiers(
        byNearness(catalogue.routines.entries, situation.session_minutes * 60),
        ROUTINE_TIERS,
        ({ item, traits }) => judgeRoutine(item, traits, needs),
      ),
    ),
  };
}
