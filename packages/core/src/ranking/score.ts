import { CATEGORIES, GEAR, type Category, type Goal, type Situation } from '../contract';
import type { ResolvedItems } from './resolve';
import { BITS, bitsOf, type Traits } from './traits';

/** Which tests an item passes, one bit each. The score, the order and the reasons are all read from it. */
export type Verdict = number;

export const PASSED = { equipment: 1, place: 2, goal: 4, length: 8 } as const;
export type Test = keyof typeof PASSED;

const POINTS: Record<Test, number> = { equipment: 0, place: 2, goal: 1, length: 2 };
const TESTS = Object.keys(PASSED) as Test[];
const LENGTH_TOLERANCE = 0.25;

export const TOP_SCORE = {
  exercise: POINTS.place + POINTS.goal,
  routine: POINTS.place + POINTS.goal + POINTS.length,
} as const;

/** Equipment is a gate: without it, no other test earns anything. */
export function pointsFor(test: Test, verdict: Verdict): number {
  return verdict & PASSED.equipment && verdict & PASSED[test] ? POINTS[test] : 0;
}

export function scoreOf(verdict: Verdict): number {
  return TESTS.reduce((score, test) => score + pointsFor(test, verdict), 0);
}

/** The totals that count as the member's length, both ends included. */
export function sessionWindow(sessionMinutes: number): { min_sec: number; max_sec: number } {
  const targetSec = sessionMinutes * 60;
  return { min_sec: targetSec * (1 - LENGTH_TOLERANCE), max_sec: targetSec * (1 + LENGTH_TOLERANCE) };
}

/** A situation in the form that items are tested against. */
export interface Needs {
  lackedGear: Traits;
  place: Traits;
  goalCategories: readonly Category[];
  goalTraits: Traits;
  min_sec: number;
  max_sec: number;
}

/** General fitness matches everything when alone. Beside other goals it would cancel them, so it is ignored. */
function categoriesMatching(goals: readonly Goal[]): readonly Category[] {
  const named = CATEGORIES.filter((category) => goals.some((goal) => goal === category));
  return named.length === 0 && goals.includes('general_fitness') ? CATEGORIES : named;
}

export function needsOf({ equipment, location, goals, session_minutes }: Situation): Needs {
  const lacked = equipment.includes('full_gym') ? [] : GEAR.filter((gear) => !equipment.includes(gear));
  const goalCategories = categoriesMatching(goals);
  return {
    lackedGear: bitsOf(BITS.equipment, lacked),
    place: BITS.location[location],
    goalCategories,
    goalTraits: bitsOf(BITS.category, goalCategories),
    ...sessionWindow(session_minutes),
  };
}

export function judgeExercise(traits: Traits, needs: Needs): Verdict {
  return (
    (traits & needs.lackedGear ? 0 : PASSED.equipment) |
    (traits & needs.place ? PASSED.place : 0) |
    (traits & needs.goalTraits ? PASSED.goal : 0)
  );
}

export function judgeRoutine(routine: ResolvedItems, traits: Traits, needs: Needs): Verdict {
  // A routine's traits already hold the union of its equipment and the places common to its exercises.
  let verdict = judgeExercise(traits, needs);
  const { total_sec, exercise_sec, category_sec } = routine;
  const { goalCategories } = needs;
  let goalSec = 0;
  for (let index = goalCategories.length - 1; index >= 0; index--)
    goalSec += category_sec[goalCategories[index]!];
  if (goalSec * 2 < exercise_sec) verdict &= ~PASSED.goal;
  if (total_sec >= needs.min_sec && total_sec <= needs.max_sec) verdict |= PASSED.length;
  return verdict;
}
