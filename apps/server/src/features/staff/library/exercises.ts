import { countOf, placesProblem } from '@veteran-fitness/core/contract';
import type { ExerciseChanges, NewExercise } from '@veteran-fitness/core/schemas/staff';
import { countDistinct, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { exercises, routineItems, type ExerciseRow } from '../../../platform/database/schema';
import { ApiError, invalid, notFound } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import { changeLibrary, releaseMedia } from './change-library';

type RowChanges = Partial<ExerciseRow>;

export async function findExerciseRow(db: Database, id: string): Promise<ExerciseRow> {
  const [row] = await db.select().from(exercises).where(eq(exercises.id, id));
  if (!row) throw notFound('exercise');
  return row;
}

/** `changes` must not make an exercise visible without a clip. One that already lacks it can still be mended. */
function checkExercise(exercise: NewExercise, changes: ExerciseChanges): void {
  const problem = placesProblem(exercise.category, exercise.locations);
  if (problem) throw invalid('locations', problem);
  const mayExpose = changes.published || changes.vetted || changes.video_key === null;
  if (mayExpose && exercise.published && !exercise.video_key) {
    throw invalid(
      'published',
      `"${exercise.title}" has no video yet, so it can't be published.`,
      'clip_required',
    );
  }
}

/** A video named by its key is another exercise's, so its thumbnail and kind come with it unless they are given. */
async function withClip<Changes extends ExerciseChanges>(
  { media }: Platform,
  tx: Database,
  changes: Changes,
): Promise<Changes> {
  for (const field of ['video_key', 'thumbnail_key'] as const) {
    const key = changes[field];
    if (typeof key === 'string' && !media.directoryOf(key)) {
      throw invalid(field, 'No stored file has that key. Upload a video instead.');
    }
  }
  if (changes.video_key === undefined) return changes;
  if (changes.video_key === null) return { ...changes, thumbnail_key: null, video_kind: null };

  const [owner] = await tx
    .select()
    .from(exercises)
    .where(eq(exercises.video_key, changes.video_key))
    .limit(1);
  return {
    thumbnail_key: owner?.thumbnail_key ?? null,
    ...changes,
    video_kind: changes.video_kind ?? owner?.video_kind ?? 'filmed',
  };
}

export function createExercise(platform: Platform, fields: NewExercise): Promise<ExerciseRow> {
  checkExercise(fields, fields);
  return changeLibrary(platform.db, async (tx) => {
    const [created] = await tx
      .insert(exercises)
      .values(await withClip(platform, tx, fields))
      .returning();
    return created!;
  });
}

/** Saves the changes that `decide` works out from the stored row, then frees any file that they replaced. */
export async function reviseExercise(
  platform: Platform,
  id: string,
  decide: (row: ExerciseRow, tx: Database) => RowChanges | Promise<RowChanges>,
): Promise<ExerciseRow> {
  const { before, after } = await changeLibrary(platform.db, async (tx) => {
    const before = await findExerciseRow(tx, id);
    const changes = await decide(before, tx);
    const after = { ...before, ...changes };
    checkExercise(after, changes);
    await tx
      .update(exercises)
      .set({ id, ...changes })
      .where(eq(exercises.id, id));
    return { before, after };
  });
  await releaseMedia(platform, before);
  return after;
}

export function changeExercise(
  platform: Platform,
  id: string,
  changes: ExerciseChanges,
): Promise<ExerciseRow> {
  return reviseExercise(platform, id, (_row, tx) => withClip(platform, tx, changes));
}

/** All of them change, or none does. */
export async function flagExercises(
  db: Database,
  ids: string[],
  flags: Pick<ExerciseChanges, 'vetted' | 'published'>,
): Promise<void> {
  await changeLibrary(db, async (tx) => {
    const changed = await tx
      .update(exercises)
      .set({ id: exercises.id, ...flags })
      .where(inArray(exercises.id, ids))
      .returning();
    if (changed.length < new Set(ids).size) throw notFound('exercise');
    for (const row of changed) checkExercise(row, flags);
  });
}

export async function deleteExercise(platform: Platform, id: string): Promise<void> {
  const deleted = await changeLibrary(platform.db, async (tx) => {
    const row = await findExerciseRow(tx, id);
    const [uses] = await tx
      .select({ routines: countDistinct(routineItems.routine_id) })
      .from(routineItems)
      .where(eq(routineItems.exercise_id, id));
    if (uses?.routines) {
      const message = `"${row.title}" is in ${countOf(uses.routines, 'routine')}, counting members' own. Withdraw it instead.`;
      throw new ApiError(409, 'in_use', message);
    }
    await tx.delete(exercises).where(eq(exercises.id, id));
    return row;
  });
  await releaseMedia(platform, deleted);
}
