import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@veteran-fitness/core/contract';
import type { NewPersonalRoutine, Routine } from '@veteran-fitness/core/schemas/catalogue';
import type { Page } from '@veteran-fitness/core/schemas/common';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import { profiles, routineItems, routines } from '../../platform/database/schema';
import { ApiError, notFound } from '../../platform/errors';
import { ROUTINE_FIELDS, routinesOwnedBy } from '../catalogue/queries';

/** Newest first, with every item as it was saved, so that the phone can tell which are withdrawn. */
export async function pageOfOwnRoutines(
  db: Database,
  memberId: string,
  query: { limit: number; cursor?: string },
): Promise<Page<Routine>> {
  const paging = keyset([routines.created_at, routines.id], query);
  const rows = await db
    .select(ROUTINE_FIELDS)
    .from(routines)
    .where(and(eq(routines.owner_id, memberId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

/** Saving the same routine again, as a double tap or a retry does, gives the one already saved. */
export function saveOwnRoutine(
  db: Database,
  memberId: string,
  { title, items, goal_text }: NewPersonalRoutine,
): Promise<Routine> {
  return db.transaction(async (transaction) => {
    // One member's saves take turns, so that two at once can't both pass the checks.
    await transaction
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.id, memberId))
      .for('no key update');
    const owned = await routinesOwnedBy(transaction, memberId);
    const same = owned.find((routine) => routine.title === title && isDeepStrictEqual(routine.items, items));
    if (same) return same;
    if (owned.length >= LIMITS.personalRoutines) {
      const message = `You can keep ${LIMITS.personalRoutines} routines of your own. Delete one to save another.`;
      throw new ApiError(409, 'too_many_routines', message);
    }

    const [saved] = await transaction
      .insert(routines)
      .values({ title, owner_id: memberId, source: 'generated', goal_text: goal_text || null })
      .returning();
    await transaction
      .insert(routineItems)
      .values(items.map((item, position) => ({ ...item, position, routine_id: saved!.id })));
    return { ...saved!, items };
  });
}

export async function deleteOwnRoutine(db: Database, memberId: string, id: string): Promise<void> {
  const deleted = await db
    .delete(routines)
    .where(and(eq(routines.id, id), eq(routines.owner_id, memberId)))
    .returning({ id: routines.id });
  if (deleted.length === 0) throw notFound('routine');
}
