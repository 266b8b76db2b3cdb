import type { Category, Difficulty, Equipment, Location } from '../contract';
import type { Entry } from './catalogue';
import { BITS, bitsOf, type Traits } from './traits';

/** Values within a filter are alternatives, and every filter must pass. "Seated only" is the location `chair`. */
export interface Filters {
  category: Category[];
  difficulty: Difficulty[];
  equipment: Equipment[];
  location: Location[];
  max_sec: number | null;
}

export type ChoiceFilter = keyof typeof BITS;

/** How many results each choice gives by itself in its filter, under the search and the other filters. */
export type FilterCounts = { [Name in ChoiceFilter]: Record<Filters[Name][number], number> } & {
  /** By each of `DURATION_LIMITS`. */
  max_sec: Record<number, number>;
};

export const NO_FILTERS: Filters = {
  category: [],
  difficulty: [],
  equipment: [],
  location: [],
  max_sec: null,
};
/** The choices of maximum duration, in seconds. */
export const DURATION_LIMITS: readonly number[] = [1, 2, 5, 10, 15, 20, 30].map((minutes) => minutes * 60);

const CHOICE_FILTERS = Object.keys(BITS) as ChoiceFilter[];

/** The number on the filter button: one for each choice that is on. */
export function activeFilterCount(filters: Filters): number {
  return CHOICE_FILTERS.reduce(
    (count, name) => count + filters[name].length,
    filters.max_sec === null ? 0 : 1,
  );
}

export function toggleFilter<Name extends ChoiceFilter>(
  filters: Filters,
  name: Name,
  value: Filters[Name][number],
): Filters {
  const chosen: string[] = filters[name];
  return {
    ...filters,
    [name]: chosen.includes(value) ? chosen.filter((it) => it !== value) : [...chosen, value],
  };
}

/** The traits of which an item needs one. With nothing chosen, any will do. */
function accepted(filters: Partial<Filters>, name: ChoiceFilter): Traits {
  return bitsOf<string>(BITS[name], filters[name] ?? []) || ~0;
}

export function applyFilters<Item>(entries: Entry<Item>[], filters: Partial<Filters>): Entry<Item>[] {
  const category = accepted(filters, 'category');
  const difficulty = accepted(filters, 'difficulty');
  const equipment = accepted(filters, 'equipment');
  const location = accepted(filters, 'location');
  const maxSec = filters.max_sec ?? Infinity;
  if ((category & difficulty & equipment & location) === ~0 && maxSec === Infinity) return entries;
  return entries.filter(
    ({ traits, seconds }) =>
      traits & category &&
      traits & difficulty &&
      traits & equipment &&
      traits & location &&
      seconds <= maxSec,
  );
}

export function countChoices(entries: Entry<unknown>[], filters: Partial<Filters>): FilterCounts {
  const counts: Record<string, Record<string, number>> = {};
  for (const name of CHOICE_FILTERS) {
    const others = applyFilters(entries, { ...filters, [name]: [] });
    counts[name] = Object.fromEntries(
      Object.entries(BITS[name]).map(([value, bit]) => [
        value,
        others.filter(({ traits }) => traits & bit).length,
      ]),
    );
  }
  const anyLength = applyFilters(entries, { ...filters, max_sec: null });
  counts.max_sec = Object.fromEntries(
    DURATION_LIMITS.map((limit) => [limit, anyLength.filter(({ seconds }) => seconds <= limit).length]),
  );
  return counts as FilterCounts;
}
