import {
  CATEGORIES,
  DIFFICULTIES,
  ROUTINE_SOURCES,
  VIDEO_KINDS,
  type Gear,
  type Location,
} from '@veteran-fitness/core/contract';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { memberId } from './accounts';
import { instantNow, primaryId } from './columns';

export const exercises = pgTable(
  'exercises',
  {
    id: primaryId(),
    title: text().notNull(),
    aliases: text().array().notNull().default([]),
    category: text({ enum: CATEGORIES }).notNull(),
    difficulty: text({ enum: DIFFICULTIES }).notNull(),
    duration_sec: integer().notNull(),
    equipment: text().array().$type<Gear[]>().notNull().default([]),
    locations: text().array().$type<Location[]>().notNull(),
    instructions: text().notNull().default(''),
    easier_way: text(),
    caution: text(),
    video_key: text(),
    video_kind: text({ enum: VIDEO_KINDS }),
    thumbnail_key: text(),
    /** An upload that the curator has not yet confirmed. */
    pending_video_key: text(),
    pending_thumbnail_key: text(),
    vetted: boolean().notNull().default(false),
    published: boolean().notNull().default(false),
    created_at: instantNow(),
  },
  (table) => [index().on(table.video_key), index().on(table.thumbnail_key)],
);

export const routines = pgTable(
  'routines',
  {
    id: primaryId(),
    title: text().notNull(),
    /** Null for a curated routine. */
    owner_id: memberId(),
    source: text({ enum: ROUTINE_SOURCES }).notNull(),
    goal_text: text(),
    /** A curated routine is a draft until this is set. It means nothing for a personal one. */
    published: boolean().notNull().default(false),
    created_at: instantNow(),
  },
  (table) => [index().on(table.owner_id, table.created_at, table.id)],
);

export const routineItems = pgTable(
  'routine_items',
  {
    routine_id: uuid()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** No cascade: a routine must not lose its warm-up unnoticed. */
    exercise_id: uuid()
      .notNull()
      .references(() => exercises.id),
    rest_sec: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.routine_id, table.position] }), index().on(table.exercise_id)],
);

/** What the starter library last wrote for each item. A row outlives its item, which then stays deleted. */
export const starterItems = pgTable('starter_items', {
  id: uuid().primaryKey(),
  content_hash: text().notNull(),
  video_key: text(),
});

export type ExerciseRow = typeof exercises.$inferSelect;
export type RoutineRow = typeof routines.$inferSelect;
