import { REPORT_STATUSES, REPORT_TARGETS } from '@veteran-fitness/core/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { memberId, profiles } from './accounts';
import { instantNow, primaryId } from './columns';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporter_id: memberId().notNull(),
    target_type: text({ enum: REPORT_TARGETS }).notNull(),
    target_id: uuid().notNull(),
    target_author_id: memberId().notNull(),
    /** The text as reported. It outlasts an edit or a delete, until its author deletes their account. */
    target_body: text().notNull(),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    created_at: instantNow(),
  },
  (table) => [
    uniqueIndex('reports_one_open_per_reporter')
      .on(table.target_id, table.reporter_id)
      .where(sql`status = 'open'`),
    index().on(table.status, table.created_at),
    index().on(table.reporter_id),
    index().on(table.target_author_id),
  ],
);

/** Who did what, and when. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: primaryId(),
    staff_id: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    action: text().notNull(),
    target_type: text().notNull(),
    target_id: uuid().notNull(),
    /** The member whose account or words it concerned. */
    member_id: memberId(),
    created_at: instantNow(),
  },
  (table) => [
    index().on(table.created_at, table.id),
    index().on(table.staff_id),
    index().on(table.member_id),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
