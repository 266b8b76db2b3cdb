import { joinWithAnd, NOTICE_SETTINGS } from '@veteran-fitness/core/contract';
import { milestoneLabel } from '@veteran-fitness/core/progress';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Notice } from '@veteran-fitness/core/schemas/community';
import type { Milestone } from '@veteran-fitness/core/schemas/sessions';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import { comments, notices, profiles, type ProfileRow } from '../../platform/database/schema';

export const NOTICES_KEPT = 20;

/** Leaves a notice for the member's app to collect, if their setting allows it. */
export async function sendNotice(db: Database, notice: typeof notices.$inferInsert): Promise<void> {
  const wanted = and(eq(profiles.id, notice.user_id), eq(profiles[NOTICE_SETTINGS[notice.kind]], true));
  if ((await db.$count(profiles, wanted)) === 0) return;
  await db.insert(notices).values(notice);

  const theirs = eq(notices.user_id, notice.user_id);
  const oldest = db
    .select({ id: notices.id })
    .from(notices)
    .where(theirs)
    .orderBy(desc(notices.created_at), desc(notices.id))
    .offset(NOTICES_KEPT);
  // One that another request holds is left for next time, since waiting for it could deadlock.
  const free = db.select({ id: notices.id }).from(notices).where(inArray(notices.id, oldest));
  await db.delete(notices).where(inArray(notices.id, free.for('update', { skipLocked: true })));
}

/** One notice for all that a workout earned. */
export async function noticeMilestones(db: Database, memberId: string, earned: Milestone[]): Promise<void> {
  if (earned.length === 0) return;
  const body = `New milestone: ${joinWithAnd(earned.map(milestoneLabel))}.`;
  await sendNotice(db, { user_id: memberId, kind: 'milestone', body });
}

/** Newest first, without those of a kind that has been switched off since, or for a reply that was hidden. */
export async function listNotices(
  db: Database,
  member: ProfileRow,
  query: { limit: number; cursor?: string },
): Promise<Page<Notice>> {
  const paging = keyset([notices.created_at, notices.id], query);
  const kinds = notices.kind.enumValues.filter((kind) => member[NOTICE_SETTINGS[kind]]);
  const rows = await db
    .select(getTableColumns(notices))
    .from(notices)
    .leftJoin(comments, eq(comments.id, notices.comment_id))
    .where(
      and(
        eq(notices.user_id, member.id),
        inArray(notices.kind, kinds),
        sql`${comments.hidden} IS NOT TRUE`,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}
