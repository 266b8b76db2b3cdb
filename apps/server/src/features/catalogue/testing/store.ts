import { randomUUID } from 'node:crypto';
import type { Exercise, RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import type { Database } from '../../../platform/database/connection';
import { exercises, routineItems, routines } from '../../../platform/database/schema';

const ROWS_PER_INSERT = 1000;

async function inBatches<Row>(rows: Row[], insert: (batch: Row[]) => Promise<unknown>) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await insert(rows.slice(start, start + ROWS_PER_INSERT));
  }
}

/** A visible, gentle minute at home that needs nothing, unless the fields say otherwise. */
export function sampleExercise(fields: Partial<Exercise> = {}) {
  return {
    id: randomUUID() as string,
    title: 'March',
    category: 'mobility',
    difficulty: 'gentle',
    duration_sec: 60,
    locations: ['home'],
    vetted: true,
    published: true,
    ...fields,
  } satisfies typeof exercises.$inferInsert;
}

/** Writes exercises and curated routines straight to the database. Routines are published by default. */
export async function storeCatalogue(
  db: Database,
  catalogue: {
    exercises?: (typeof exercises.$inferInsert)[];
    routines?: { id?: string; title: string; published?: boolean; items: RoutineItem[] }[];
  },
) {
  const curated = (catalogue.routines ?? []).map((routine) => ({
    id: randomUUID(),
    source: 'curated' as const,
    published: true,
    ...routine,
  }));
  const items = curated.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, position, routine_id: id })),
  );
  await db.transaction(async (transaction) => {
    await inBatches(catalogue.exercises ?? [], (batch) => transaction.insert(exercises).values(batch));
    await inBatches(curated, (batch) => transaction.insert(routines).values(batch));
    await inBatches(items, (batch) => transaction.insert(routineItems).values(batch));
  });
}
