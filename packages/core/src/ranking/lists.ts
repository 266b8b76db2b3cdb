import type { Exercise } from '../schemas/catalogue';
import type { Entry, Shelf } from './catalogue';
import { applyFilters, countChoices, type FilterCounts, type Filters } from './filters';
import { entryOf } from './lazy';
import type { Ranking } from './order';
import type { ResolvedRoutine } from './resolve';
import { judgeExercise, PASSED } from './score';
import { search, type Matches } from './search';
import { lookUpEach } from './slot-set';

export type ListQuery = Partial<Filters> & { q?: string };

export interface Listing<Item> {
  /** Best fit first. Search and filters choose the items, and never change their order. */
  items: Item[];
  /** Nothing matched as typed, and these allow for a slip. The screen has to say so. */
  close_matches: boolean;
}

const positionsBySlot = new WeakMap<Entry<unknown>[], Int32Array>();

function positionsIn(order: Entry<unknown>[]): Int32Array {
  const positions = new Int32Array(order.length);
  for (let position = order.length - 1; position >= 0; position--)
    positions[order[position]!.slot] = position;
  return positions;
}

/** Looks up where each match stands, so that a keystroke costs in step with its results, not with the catalogue. */
function inOrder<Item>(order: Entry<Item>[], { slots }: Matches): Entry<Item>[] {
  if (slots === 'all') return order;
  if (slots === 'none') return [];
  const positions = lookUpEach(
    slots,
    entryOf(positionsBySlot, order, () => positionsIn(order)),
  ).sort();
  const found: Entry<Item>[] = [];
  for (let index = 0, count = positions.length; index < count; index++) found.push(order[positions[index]!]!);
  return found;
}

function list<Item>(shelf: Shelf<Item>, order: Entry<Item>[], query: ListQuery): Listing<Item> {
  const matches = search(shelf, query.q ?? '');
  const items = applyFilters(inOrder(order, matches), query).map((entry) => entry.item);
  return { items, close_matches: matches.close && items.length > 0 };
}

function count<Item>(shelf: Shelf<Item>, query: ListQuery): FilterCounts {
  return countChoices(inOrder(shelf.entries, search(shelf, query.q ?? '')), query);
}

export function listExercises(ranking: Ranking, query: ListQuery = {}): Listing<Exercise> {
  return list(ranking.catalogue.exercises, ranking.exerciseOrder(), query);
}

/** Those that pass the equipment gate, best fit first. */
export function eligibleExercises({ exerciseOrder, needs }: Ranking): Exercise[] {
  return exerciseOrder()
    .filter(({ traits }) => judgeExercise(traits, needs) & PASSED.equipment)
    .map(({ item }) => item);
}

export function listRoutines(ranking: Ranking, query: ListQuery = {}): Listing<ResolvedRoutine> {
  return list(ranking.catalogue.routines, ranking.routineOrder(), query);
}

export function exerciseFilterCounts(ranking: Ranking, query: ListQuery = {}): FilterCounts {
  return count(ranking.catalogue.exercises, query);
}

export function routineFilterCounts(ranking: Ranking, query: ListQuery = {}): FilterCounts {
  return count(ranking.catalogue.routines, query);
}
