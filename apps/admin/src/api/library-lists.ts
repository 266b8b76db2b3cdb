import { listExercises, listRoutines } from '@veteran-fitness/core/ranking';
import type { GetListParams, GetListResult, RaRecord } from 'react-admin';
import type { Library } from './library';

export type Shelf = 'exercises' | 'routines';

const { compare } = new Intl.Collator('en', { numeric: true });

/** One page of exercises or routines. Every filter but `q` names a field and the value that it must have. */
export function listShelf(
  library: Library,
  shelf: Shelf,
  { filter, sort, pagination }: GetListParams,
): GetListResult {
  const { q, ...wanted } = filter ?? {};
  const { field = 'title', order = 'ASC' } = sort ?? {};
  const { page = 1, perPage = 25 } = pagination ?? {};
  const { items, close_matches } = (shelf === 'exercises' ? listExercises : listRoutines)(
    library.everything,
    { q },
  );

  const conditions = Object.entries(wanted);
  const records = items
    .map(({ id }): RaRecord => library[shelf].get(id)!)
    .filter((record) => conditions.every(([name, value]) => (record[name] ?? 'none') === value))
    .sort((a, b) => compare(a[field], b[field]) * (order === 'ASC' ? 1 : -1));
  return {
    data: records.slice((page - 1) * perPage, page * perPage),
    total: records.length,
    meta: { close_matches },
  };
}
