import type { RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import type { NewRoutine, RoutineChanges, StaffRoutine } from '@veteran-fitness/core/schemas/staff';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { exercises, routineItems, routines } from '../../../platform/database/schema';
import { invalid, notFound } from '../../../platform/errors';
import { changeLibrary } from './change-library';

// A member's own routines are private, even from staff.
const curated = (ids: string[]): SQL | undefined => and(inArray(routines.id, ids), isNull(routines.owner_id));

export async function readCuratedRoutines(db: Database, where?: SQL): Promise<StaffRoutine[]> {
  const rows = await db
    .select({ routine: routines, item: routineItems })
    .from(routines)
    .innerJoin(routineItems, eq(routineItems.routine_id, routines.id))
    .where(and(isNull(routines.owner_id), where))
    .orderBy(routineItems.position);
  const found = new Map<string, StaffRoutine>();
  for (const { routine, item } of rows) {
    if (!found.has(routine.id)) found.set(routine.id, { ...routine, items: [] });
    found.get(routine.id)!.items.push(item);
  }
  return [...found.values()];
}

async function replaceItems(tx: Database, routine_id: string, items: RoutineItem[]): Promise<void> {
  const ids = [...new Set(items.map((item) => item.exercise_id.toLowerCase()))];
  if ((await tx.$count(exercises, inArray(exercises.id, ids))) < ids.length) {
    throw invalid('items', 'One of these exercises is not in the library.');
  }
  await tx.delete(routineItems).where(eq(routineItems.routine_id, routine_id));
  await tx.insert(routineItems).values(items.map((item, position) => ({ ...item, routine_id, position })));
}

export function createRoutine(db: Database, { items, ...fields }: NewRoutine): Promise<StaffRoutine> {
  return changeLibrary(db, async (tx) => {
    const [created] = await tx
      .insert(routines)
      .values({ ...fields, source: 'curated' })
      .returning();
    await replaceItems(tx, created!.id, items);
    return { ...created!, items };
  });
}

/** All of them change, or none does. */
export function changeRoutines(
  db: Database,
  ids: string[],
  { items, ...fields }: RoutineChanges,
): Promise<StaffRoutine[]> {
  return changeLibrary(db, async (tx) => {
    const changed = await tx
      .update(routines)
      .set({ id: routines.id, ...fields })
      .where(curated(ids))
      .returning();
    if (changed.length < new Set(ids).size) throw notFound('routine');
    if (items) for (const { id } of changed) await replaceItems(tx, id, items);
    return readCuratedRoutines(tx, curated(ids));
  });
}

export async function deleteRoutine(db: Database, id: string): Promise<void> {
  const deleted = await db
    .delete(routines)
    .where(curated([id]))
    .returning();
  if (deleted.length === 0) throw notFound('routine');
}
