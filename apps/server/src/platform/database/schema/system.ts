import { bigint, boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row, written at the first start. */
export const installation = pgTable('installation', {
  only_row: boolean().primaryKey().default(true),
  mode: text({ enum: ['local', 'production'] }).notNull(),
  /** Signs media addresses, alike in every server process. */
  secret: text().notNull(),
  /** A trigger replaces it as any write to an exercise or a curated routine commits. */
  catalogue_version: uuid().notNull().defaultRandom(),
});

export const limits = pgTable(
  'limits',
  {
    /** An account's id, an e-mail address or a network address. */
    subject: text().notNull(),
    name: text().notNull(),
    /** When each use stops counting, in epoch milliseconds. */
    lapses: bigint({ mode: 'number' }).array().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.name] })],
);
