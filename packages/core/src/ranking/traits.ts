import { CATEGORIES, DIFFICULTIES, EQUIPMENT, LOCATIONS } from '../contract';
import type { Category, Difficulty, Equipment, Gear, Location } from '../contract';
import type { Exercise } from '../schemas/catalogue';

/** What an item is, one bit for each value, so that scoring or filtering it takes a few ANDs. */
export type Traits = number;

let nextBit = 0;
function assignBits<Value extends string>(values: readonly Value[]): Record<Value, Traits> {
  return Object.fromEntries(values.map((value) => [value, 1 << nextBit++])) as Record<Value, Traits>;
}

export const BITS: {
  category: Record<Category, Traits>;
  difficulty: Record<Difficulty, Traits>;
  equipment: Record<Equipment, Traits>;
  location: Record<Location, Traits>;
} = {
  category: assignBits(CATEGORIES),
  difficulty: assignBits(DIFFICULTIES),
  equipment: assignBits(EQUIPMENT),
  location: assignBits(LOCATIONS),
};

export function bitsOf<Value extends string>(bits: Record<Value, Traits>, values: readonly Value[]): Traits {
  return values.reduce((traits, value) => traits | bits[value], 0);
}

export function valuesIn<Value extends string>(
  traits: Traits,
  bits: Record<Value, Traits>,
  values: readonly Value[],
): Value[] {
  return values.filter((value) => traits & bits[value]);
}

const NAMED_BY_GOALS = ['mobility', 'balance', 'strength'] as const;

/**
 * Each set of categories that a member's goals can come to, with the trait of the items that spend at least half
 * of their exercise time in it. There are only eight, so that is settled before any member is known.
 */
export const GOAL_MIXES: { categories: readonly Category[]; trait: Traits }[] = [
  CATEGORIES,
  ...[1, 2, 3, 4, 5, 6, 7].map((subset) => NAMED_BY_GOALS.filter((_, index) => subset & (1 << index))),
].map((categories) => ({ categories, trait: 1 << nextBit++ }));

function goalTraits(secondsIn: (category: Category) => number): Traits {
  const sum = (categories: readonly Category[]): number =>
    categories.reduce((total, it) => total + secondsIn(it), 0);
  const half = sum(CATEGORIES) / 2;
  return GOAL_MIXES.reduce(
    (traits, mix) => (half > 0 && sum(mix.categories) >= half ? traits | mix.trait : traits),
    0,
  );
}

const BY_CATEGORY = Object.fromEntries(
  CATEGORIES.map((own) => [own, BITS.category[own] | goalTraits((category) => (category === own ? 1 : 0))]),
) as Record<Category, Traits>;

interface Described {
  difficulty: Difficulty;
  equipment: readonly Gear[];
  locations: readonly Location[];
}

function commonTraits({ difficulty, equipment, locations }: Described): Traits {
  return (
    BITS.difficulty[difficulty] |
    (bitsOf(BITS.equipment, equipment) || BITS.equipment.bodyweight) |
    bitsOf(BITS.location, locations)
  );
}

export function exerciseTraits(exercise: Exercise): Traits {
  return commonTraits(exercise) | BY_CATEGORY[exercise.category];
}

export function routineTraits(
  routine: Described & { categories: Category[]; category_sec: Record<Category, number> },
): Traits {
  return (
    commonTraits(routine) |
    bitsOf(BITS.category, routine.categories) |
    goalTraits((category) => routine.category_sec[category])
  );
}
