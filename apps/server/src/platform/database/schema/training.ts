import { MILESTONE_TYPES } from '@veteran-fitness/core/contract';
import type { History } from '@veteran-fitness/core/schemas/sessions';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberId } from './accounts';
import { exercises, routines } from './catalogue';
import { instant, instantNow, primaryId } from './columns';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    user_id: memberId().notNull(),
    client_id: uuid().notNull(),
    routine_id: uuid().references(() => routines.id, { onDelete: 'set null' }),
    exercise_id: uuid().references(() => exercises.id, { onDelete: 'set null' }),
    title: text().notNull(),
    started_at: instant().notNull(),
    local_date: date().notNull(),
    minutes: integer().notNull(),
    completed: boolean().notNull(),
    effort: integer(),
  },
  (table) => [
    unique().on(table.user_id, table.client_id),
    index().on(table.user_id, table.local_date, table.started_at, table.id),
    index().on(table.routine_id),
    index().on(table.exercise_id),
  ],
);

/** Keeps a late retry from bringing back a session that the member deleted. */
export const deletedSessions = pgTable(
  'deleted_sessions',
  { user_id: memberId().notNull(), client_id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.user_id, table.client_id] })],
);

/** The member's sessions, summed up in the transaction that changes them, so reading Progress is one row. */
export const histories = pgTable('histories', {
  user_id: memberId().primaryKey(),
  history: jsonb().$type<History>().notNull(),
});

export const milestoneAwards = pgTable(
  'milestone_awards',
  {
    user_id: memberId().notNull(),
    type: text({ enum: MILESTONE_TYPES }).notNull(),
    value: integer().notNull(),
    created_at: instantNow(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.type, table.value] })],
);

export type SessionRow = typeof sessions.$inferSelect;
