import type { Exercise } from '../schemas/catalogue';
import type { Entry, Shelf } from './catalogue';
import { applyFilters, countChoices, type FilterCounts, type Filters } from './filters';
import type { Ranking } from './order';
import type { ResolvedRoutine } from './resolve';
import { judgeExercise, PASSED } from './score';
import { search } from './search';

export type ListQuery = Partial<Filters> & { q?: string };

export interface Listing<Item> {
  /** Best fit first. Search and filters choose the items, and never change their order. */
  items: Item[];
  /** Nothing matched as typed, and these allow for a slip. The screen has to say so. */
  close_matches: boolean;
}

function searched<Item>(
  shelf: Shelf<Item>,
  order: Entry<Item>[],
  typed = '',
): [Entry<Item>[], close: boolean] {
  const matches = search(shelf, typed);
  if (!matches) return [order, false];
  const { wordsFound, everyWord, close } = matches;
  return [order.filter(({ slot }) => wordsFound[slot] === everyWord), close];
}

function list<Item>(shelf: Shelf<Item>, order: Entry<Item>[], query: ListQuery): Listing<Item> {
  const [found, close] = searched(shelf, order, query.q);
  const items = applyFilters(found, query).map((entry) => entry.item);
  return { items, close_matches: close && items.length > 0 };
}

function count<Item>(shelf: Shelf<Item>, query: ListQuery): FilterCounts {
  const [found] = searched(shelf, shelf.entries, query.q);
  return countChoices(found, query);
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
