import type { ReportTarget } from '@veteran-fitness/core/contract';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import type { ReportDecision, StaffAction, StaffMember } from '@veteran-fitness/core/schemas/staff';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { profiles, reports, staffActions } from '../../../platform/database/schema';
import { ApiError, forbidden, notFound } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import { AUTHORED_TABLES } from '../../community/authored';
import { setHidden } from '../../community/moderation';
import { holdOffAccountDeletion } from '../../profile/delete-account';

interface Target {
  target_type: StaffAction['target_type'];
  target_id: string;
  member_id: string;
}

/** One moderator's transaction: a decision and its record are saved together or not at all. */
interface Desk extends Pick<Platform, 'db' | 'events'> {
  record(action: StaffAction['action'], target: Target): Promise<unknown>;
}

export function moderate<Result>(
  { db, events }: Platform,
  staff_id: string,
  decide: (desk: Desk) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await holdOffAccountDeletion(tx);
    const record: Desk['record'] = (action, target) =>
      tx.insert(staffActions).values({ ...target, action, staff_id });
    return decide({ db: tx, events, record });
  });
}

const openReportsOn = (targetId: string): SQL | undefined =>
  and(eq(reports.target_id, targetId), eq(reports.status, 'open'));

async function settleReports(tx: Database, targetId: string): Promise<void> {
  await tx.update(reports).set({ status: 'actioned' }).where(openReportsOn(targetId));
}

/** Hiding also settles the open reports about it. */
export async function changeHidden(
  desk: Desk,
  type: ReportTarget,
  id: string,
  hidden: boolean,
): Promise<Authored> {
  const item = await setHidden(desk, type, id, hidden);
  if (hidden) await settleReports(desk.db, id);
  await desk.record(hidden ? 'hide' : 'unhide', {
    target_type: type,
    target_id: id,
    member_id: item.author_id,
  });
  return item;
}

export async function changeSuspended(desk: Desk, id: string, suspended: boolean): Promise<StaffMember> {
  const [member] = await desk.db.update(profiles).set({ suspended }).where(eq(profiles.id, id)).returning();
  if (!member) throw notFound('member');
  // A suspension shuts staff out of this area, so moderators could lock each other out for good.
  if (suspended && member.role !== 'member') {
    throw forbidden("Staff can't be suspended here. Ask the operator to take away their role first.");
  }
  await desk.record(suspended ? 'suspend' : 'restore', {
    target_type: 'member',
    target_id: id,
    member_id: id,
  });
  return member;
}

export async function decideReports(
  desk: Desk,
  targetId: string,
  { decision, read_until }: ReportDecision,
): Promise<void> {
  const { db } = desk;
  const [first] = await db.select().from(reports).where(openReportsOn(targetId)).limit(1);
  if (!first)
    throw new ApiError(409, 'already_decided', 'These reports are no longer open. Refresh the list.');
  const { target_type, target_author_id: member_id } = first;

  if (decision === 'dismiss') {
    const read = read_until ? lte(reports.created_at, read_until) : undefined;
    await db
      .update(reports)
      .set({ status: 'dismissed' })
      .where(and(openReportsOn(targetId), read));
    await desk.record('dismiss', { target_type, target_id: targetId, member_id });
    return;
  }

  const table = AUTHORED_TABLES[target_type];
  if (await db.$count(table, eq(table.id, targetId))) {
    await changeHidden(desk, target_type, targetId, true);
  } else {
    // Its author has deleted it, which leaves only the reports to close.
    await settleReports(db, targetId);
    await desk.record('hide', { target_type, target_id: targetId, member_id });
  }
  if (decision === 'suspend') await changeSuspended(desk, member_id, true);
}
