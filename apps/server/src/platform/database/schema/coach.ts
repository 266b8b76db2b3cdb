import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { memberId } from './accounts';
import { instantNow, primaryId } from './columns';

export const coachMessages = pgTable(
  'coach_messages',
  {
    id: primaryId(),
    user_id: memberId().notNull(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    body: text().notNull(),
    created_at: instantNow(),
  },
  (table) => [index().on(table.user_id, table.created_at, table.id)],
);
