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

interface Described {
  difficulty: Difficulty;
  equipment: readonly Gear[];
  locations: readonly Location[];
}

export function traitsOf(item: Described, categories: readonly Category[]): Traits {
  return (
    bitsOf(BITS.category, categories) |
    BITS.difficulty[item.difficulty] |
    (bitsOf(BITS.equipment, item.equipment) || BITS.equipment.bodyweight) |
    bitsOf(BITS.location, item.locations)
  );
}

export function exerciseTraits(exercise: Exercise): Traits {
  return traitsOf(exercise, [exercise.category]);
}
