import { eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { exercises, type ExerciseRow } from '../../../platform/database/schema';
import type { Platform } from '../../../platform/platform';

const MEDIA_COLUMNS = ['video_key', 'thumbnail_key', 'pending_video_key', 'pending_thumbnail_key'] as const;

/** Curators' changes run one at a time, so that a file is never removed while another exercise takes it up. */
export function changeLibrary<Result>(
  db: Database,
  change: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('staff-library'))`);
    return change(tx);
  });
}

/** After a change has committed, removes the uploads that `before` had and no exercise has now. */
export async function releaseMedia({ db, media }: Platform, before: ExerciseRow): Promise<void> {
  await changeLibrary(db, async (tx) => {
    for (const key of MEDIA_COLUMNS.flatMap((column) => before[column] ?? [])) {
      const uses = await tx.$count(
        exercises,
        or(...MEDIA_COLUMNS.map((column) => eq(exercises[column], key))),
      );
      if (uses === 0) await media.remove(key);
    }
  });
}
