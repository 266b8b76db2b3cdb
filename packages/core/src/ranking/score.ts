import { CATEGORIES, GEAR, type Category, type Goal, type Situation } from '../contract';
import { BITS, bitsOf, GOAL_MIXES, type Traits } from './traits';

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
  goal: Traits;
  goalCategories: readonly Category[];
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
    goal: GOAL_MIXES.find((mix) => mix.categories.join() === goalCategories.join())?.trait ?? 0,
    ...sessionWindow(session_minutes),
  };
}

const { equipment: EQUIPPED, place: AT_PLACE, goal: FOR_GOAL, length: OF_LENGTH } = PASSED;

export function judgeExercise(traits: Traits, needs: Needs): Verdict {
  return (
    (traits & needs.lackedGear ? 0 : EQUIPPED) |
    (traits & needs.place ? AT_PLACE : 0) |
    (traits & needs.goal ? FOR_GOAL : 0)
  );
}

/** A routine's traits hold all its equipment, the places common to its exercises, and the goals that it serves. */
export function judgeRoutine(traits: Traits, totalSec: number, needs: Needs): Verdict {
  return (
    judgeExercise(traits, needs) | (totalSec >= needs.min_sec && totalSec <= needs.max_sec ? OF_LENGTH : 0)
  );
}
