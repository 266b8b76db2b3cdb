import { calendarDate, id, timestamp, type Page } from '@veteran-fitness/core/schemas/common';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalid } from '../errors';

const CURSOR_VALUES: Record<string, z.ZodType> = {
  uuid: id,
  date: calendarDate,
  'timestamp(3) with time zone': timestamp,
};

export interface Keyset {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  /** The rows must hold the ordering columns under their own names. */
  page<Row extends object>(rows: Row[]): Page<Row>;
}

function readCursor(columns: PgColumn[], cursor: string): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split(' ');
  const fits = (column: PgColumn, index: number): boolean | undefined =>
    CURSOR_VALUES[column.getSQLType()]?.safeParse(values[index]).success;
  if (values.length !== columns.length || !columns.every(fits)) {
    throw invalid('cursor', 'That cursor is not from this list. Start again from the first page.');
  }
  return values;
}

/** The rows that come after the given values of `columns`, in that direction. */
export function rowsAfter(columns: PgColumn[], values: string[], direction: 'asc' | 'desc'): SQL {
  return sql`${columns} ${sql.raw(direction === 'asc' ? '>' : '<')} ${values}`;
}

/**
 * Pages by position in an ordering of times, dates and a final id, so new rows never shift a page.
 *
 *     const paging = keyset([posts.created_at, posts.id], request.query);
 *     const rows = await db.select().from(posts).where(paging.where).orderBy(...paging.orderBy).limit(paging.limit);
 *     return paging.page(rows);
 */
export function keyset(
  columns: PgColumn[],
  { limit, cursor }: { limit: number; cursor?: string },
  direction: 'asc' | 'desc' = 'desc',
): Keyset {
  return {
    where: cursor ? rowsAfter(columns, readCursor(columns, cursor), direction) : undefined,
    orderBy: columns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    // The extra row shows whether there is another page.
    limit: limit + 1,
    page(rows) {
      const last = rows.length > limit && rows[limit - 1];
      const position = last && columns.map((column) => Reflect.get(last, column.name)).join(' ');
      return {
        items: rows.slice(0, limit),
        next_cursor: position ? Buffer.from(position).toString('base64url') : null,
      };
    },
  };
}
