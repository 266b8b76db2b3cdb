import { CATEGORIES, DIFFICULTIES, GEAR, LOCATIONS } from '../contract';
import type { Category, Difficulty, Gear, Location } from '../contract';
import type { Exercise, Routine, RoutineItem } from '../schemas/catalogue';
import { BITS, exerciseTraits, valuesIn } from './traits';

export interface Step {
  exercise: Exercise;
  rest_sec: number;
}

/** A list of items with its exercises looked up. It need not be a saved routine. */
export interface ResolvedItems {
  steps: Step[];
  /** The same steps as the API takes them. */
  items: RoutineItem[];
  /** Durations and rests, a rest after the last step included. */
  total_sec: number;
  /** That of the hardest exercise. */
  difficulty: Difficulty;
  /** What any exercise needs, in alphabetical order. */
  equipment: Gear[];
  /** The places that every exercise lists. */
  locations: Location[];
  categories: Category[];
  /** Exercise time without rests. */
  category_sec: Record<Category, number>;
  /** How many items were left out because their exercise has been withdrawn. */
  dropped: number;
}

export type ResolvedRoutine = Routine & ResolvedItems;

/** For callers that hold the exercises themselves, drafts included. Others use `resolveItems`. */
export function resolveSteps(steps: Step[], dropped = 0): ResolvedItems {
  const category_sec = { chair: 0, mobility: 0, balance: 0, strength: 0 };
  let total_sec = 0;
  let inAny = 0;
  let inEvery = steps.length > 0 ? ~0 : 0;
  for (const { exercise, rest_sec } of steps) {
    const traits = exerciseTraits(exercise);
    inAny |= traits;
    inEvery &= traits;
    total_sec += exercise.duration_sec + rest_sec;
    category_sec[exercise.category] += exercise.duration_sec;
  }
  return {
    steps,
    items: steps.map(({ exercise, rest_sec }) => ({ exercise_id: exercise.id, rest_sec })),
    total_sec,
    difficulty: valuesIn(inAny, BITS.difficulty, DIFFICULTIES).pop() ?? 'gentle',
    equipment: valuesIn(inAny, BITS.equipment, GEAR) as Gear[],
    locations: valuesIn(inEvery, BITS.location, LOCATIONS),
    categories: valuesIn(inAny, BITS.category, CATEGORIES),
    category_sec,
    dropped,
  };
}
