import type { CoachMessage } from '@veteran-fitness/core/schemas/coach';
import type { Page } from '@veteran-fitness/core/schemas/common';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import { coachMessages } from '../../platform/database/schema';

export type Answer = Pick<CoachMessage, 'body' | 'source'> & Partial<Pick<CoachMessage, 'exercise_ids'>>;

/** Newest first. */
export async function readHistory(
  db: Database,
  userId: string,
  query: { limit: number; cursor?: string },
): Promise<Page<CoachMessage>> {
  const paging = keyset([coachMessages.created_at, coachMessages.id], query);
  const rows = await db
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.user_id, userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

/** Both are stored or neither, and under one time, so that no other exchange can fall between them. */
export async function storeExchange(
  db: Database,
  shared: { user_id: string; created_at: string },
  question: string,
  answer: Answer,
): Promise<CoachMessage[]> {
  const stored = await db
    .insert(coachMessages)
    .values([
      { ...shared, role: 'user', body: question },
      { ...shared, role: 'assistant', ...answer },
    ])
    .returning();
  return stored.reverse();
}

export async function clearHistory(db: Database, userId: string): Promise<void> {
  await db.delete(coachMessages).where(eq(coachMessages.user_id, userId));
}
