import type { Page } from '@veteran-fitness/core/schemas/common';
import { invalid } from '../../platform/errors';

const CURSOR = /^(\d{1,9})_([\da-f-]{36})$/;

/** After the last item sent, wherever a curator's change has moved it. If it is gone, from where it stood. */
function startOf(items: { id: string }[], cursor: string): number {
  const [, position, lastId] = CURSOR.exec(cursor) ?? [];
  if (!position)
    throw invalid('cursor', 'That cursor is not from this list. Start again from the first page.');
  const found = items.findIndex(({ id }) => id === lastId);
  return found === -1 ? Number(position) : found + 1;
}

/** One page of a list that is ranked in memory. */
export function pageFrom<Item extends { id: string }>(
  items: Item[],
  { limit, cursor }: { limit: number; cursor?: string },
): Page<Item> & { total: number } {
  const start = cursor ? startOf(items, cursor) : 0;
  const last = start + limit - 1;
  return {
    items: items.slice(start, last + 1),
    next_cursor: last + 1 < items.length ? `${last}_${items[last]!.id}` : null,
    total: items.length,
  };
}
