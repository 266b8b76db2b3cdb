import { milestonesReached, withSessions, withUpload } from '@veteran-fitness/core/progress';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type {
  NewSession,
  SavedSession,
  Session,
  SessionsQuery,
} from '@veteran-fitness/core/schemas/sessions';
import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import {
  deletedSessions,
  exercises,
  profiles,
  routines,
  sessions,
  type ProfileRow,
} from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import { historyAround, recountHistory, storeHistory } from './history';
import { awardMilestones } from './milestones';

/** Makes a member's writes take turns, so that racing uploads each see the one before. */
async function lockMember(tx: Database, userId: string): Promise<ProfileRow> {
  const [member] = await tx.select().from(profiles).where(eq(profiles.id, userId)).for('no key update');
  if (!member) throw notFound('profile');
  return member;
}

/** The routine or exercise, if the member can still see it. The lock keeps it from being deleted meanwhile. */
async function findSubject(
  tx: Database,
  userId: string,
  { routine_id, exercise_id }: NewSession,
): Promise<Partial<Pick<Session, 'routine_id' | 'exercise_id' | 'title'>> | undefined> {
  if (routine_id) {
    const visible = or(eq(routines.owner_id, userId), and(isNull(routines.owner_id), routines.published));
    const [routine] = await tx
      .select({ routine_id: routines.id, title: routines.title })
      .from(routines)
      .where(and(eq(routines.id, routine_id), visible))
      .for('key share');
    return routine;
  }
  if (!exercise_id) return undefined;
  const [exercise] = await tx
    .select({ exercise_id: exercises.id, title: exercises.title })
    .from(exercises)
    .where(and(eq(exercises.id, exercise_id), exercises.vetted, exercises.published))
    .for('key share');
  return exercise;
}

/** Undefined if the member has sent this `client_id` before, even if they have since deleted that session. */
async function insertOnce(tx: Database, userId: string, sent: NewSession): Promise<Session | undefined> {
  const sameId = and(eq(deletedSessions.user_id, userId), eq(deletedSessions.client_id, sent.client_id));
  if (await tx.$count(deletedSessions, sameId)) return undefined;

  const subject = await findSubject(tx, userId, sent);
  const [inserted] = await tx
    .insert(sessions)
    .values({
      ...sent,
      user_id: userId,
      routine_id: subject?.routine_id ?? null,
      exercise_id: subject?.exercise_id ?? null,
      title: sent.title || (subject?.title ?? 'Workout'),
      started_at: new Date(sent.started_at).toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  return inserted;
}

export function saveSession(db: Database, userId: string, sent: NewSession): Promise<SavedSession> {
  return db.transaction(async (tx) => {
    const member = await lockMember(tx, userId);
    const before = await historyAround(tx, userId, sent.local_date);
    const inserted = await insertOnce(tx, userId, sent);
    const after = withUpload(withSessions(before, inserted ? [inserted] : []), sent.client_id.toLowerCase());
    const reached = inserted?.completed ? milestonesReached(after, inserted.local_date) : [];

    const [session = null] = inserted
      ? [inserted]
      : await tx
          .select()
          .from(sessions)
          .where(and(eq(sessions.user_id, userId), eq(sessions.client_id, sent.client_id)));
    return {
      session,
      history: await storeHistory(tx, userId, after),
      ...(await awardMilestones(tx, member, reached)),
    };
  });
}

export async function listSessions(
  db: Database,
  userId: string,
  query: SessionsQuery,
): Promise<Page<Session>> {
  const { from, to } = query;
  const paging = keyset([sessions.local_date, sessions.started_at, sessions.id], query);
  const rows = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.user_id, userId),
        from ? gte(sessions.local_date, from) : undefined,
        to ? lte(sessions.local_date, to) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

/** Its awards and posts stay. */
export function deleteSession(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockMember(tx, userId);
    const [deleted] = await tx
      .delete(sessions)
      .where(and(eq(sessions.id, id), eq(sessions.user_id, userId)))
      .returning({ user_id: sessions.user_id, client_id: sessions.client_id });
    if (!deleted) throw notFound('workout');
    await tx.insert(deletedSessions).values(deleted);
    await storeHistory(tx, userId, await recountHistory(tx, userId));
  });
}
