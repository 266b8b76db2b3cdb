import { exercises, routineItems, routines } from '../../apps/server/src/platform/database/schema';
import type { TestServer } from '.';

type Step = Partial<typeof exercises.$inferInsert> & { title: string; rest_sec?: number };

/** A curated routine of new exercises. They have no clips, and unless told otherwise are gentle two-minute home strength. */
export async function addRoutine({ db }: TestServer, title: string, ...steps: Step[]) {
  const [routine] = await db
    .insert(routines)
    .values({ title, source: 'curated', published: true })
    .returning();
  for (const [position, { rest_sec = 0, ...fields }] of steps.entries()) {
    const [exercise] = await db
      .insert(exercises)
      .values({
        category: 'strength',
        difficulty: 'gentle',
        duration_sec: 120,
        locations: ['home'],
        instructions: `Begin ${fields.title} slowly.\nKeep breathing.`,
        vetted: true,
        published: true,
        ...fields,
      })
      .returning();
    await db
      .insert(routineItems)
      .values({ routine_id: routine!.id, position, exercise_id: exercise!.id, rest_sec });
  }
  return routine!;
}
