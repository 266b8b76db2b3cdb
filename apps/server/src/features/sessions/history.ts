import { EMPTY_HISTORY, reachesBackTo, trimHistory, withSessions } from '@veteran-fitness/core/progress';
import type { History } from '@veteran-fitness/core/schemas/sessions';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { histories, sessions } from '../../platform/database/schema';

async function storedHistory(db: Database, userId: string): Promise<History | undefined> {
  const [row] = await db.select().from(histories).where(eq(histories.user_id, userId));
  return row?.history;
}

/** Counts every session afresh. */
export async function recountHistory(db: Database, userId: string): Promise<History> {
  const { local_date, minutes, completed } = sessions;
  const all = await db
    .select({ local_date, minutes, completed })
    .from(sessions)
    .where(eq(sessions.user_id, userId));
  const latest_client_ids = (await storedHistory(db, userId))?.latest_client_ids ?? [];
  return withSessions({ ...EMPTY_HISTORY, latest_client_ids }, all);
}

/** A history that holds the days around this date: the stored one, unless the date is months ago. */
export async function historyAround(db: Database, userId: string, date: string): Promise<History> {
  const stored = await storedHistory(db, userId);
  return stored && reachesBackTo(stored, date) ? stored : recountHistory(db, userId);
}

export async function storeHistory(tx: Database, userId: string, whole: History): Promise<History> {
  const history = trimHistory(whole);
  await tx
    .insert(histories)
    .values({ user_id: userId, history })
    .onConflictDoUpdate({ target: histories.user_id, set: { history } });
  return history;
}
