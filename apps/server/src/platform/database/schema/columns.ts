import { sql } from 'drizzle-orm';
import { customType, index, uuid, type ExtraConfigColumn } from 'drizzle-orm/pg-core';
import { v7 as timeOrderedId } from 'uuid';

/** An ISO string in and out, so that a row can be sent as it is. Whole milliseconds keep cursors exact. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Time-ordered, so that rows made in one millisecond still list in the order that they were made. */
export const primaryId = () =>
  uuid()
    .primaryKey()
    .defaultRandom()
    .$defaultFn(() => timeOrderedId());

export const instantNow = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);

/** Serves `ILIKE '%…%'`. */
export const searchIndex = (column: ExtraConfigColumn) => index().using('gin', column.op('gin_trgm_ops'));
