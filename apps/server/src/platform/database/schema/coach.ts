import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { memberId } from './accounts';
import { instantNow, primaryId } from './columns';

export const coachMessages = pgTable(
  'coach_messages',
  {
    id: primaryId(),
    user_id: memberId().notNull(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    body: text().notNull(),
    source: text({ enum: ['model', 'library', 'safety'] }),
    exercise_ids: uuid().array().notNull().default([]),
    created_at: instantNow(),
  },
  (table) => [index().on(table.user_id, table.created_at, table.id)],
);
