import type { Catalogue, Routine, RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { exercises, routines } from '../../platform/database/schema';

// What is left out is for staff alone.
const {
  pending_video_key: _pendingVideo,
  pending_thumbnail_key: _pendingThumbnail,
  created_at: _createdAt,
  ...EXERCISE_FIELDS
} = getTableColumns(exercises);
const { published: _published, ...ROUTINE_COLUMNS } = getTableColumns(routines);

/** Select these from `routines` to get each with its items, in order. */
export const ROUTINE_FIELDS = {
  ...ROUTINE_COLUMNS,
  items: sql<RoutineItem[]>`(
    SELECT coalesce(json_agg(json_build_object('exercise_id', exercise_id, 'rest_sec', rest_sec) ORDER BY position), '[]')
    FROM routine_items WHERE routine_id = routines.id
  )`,
};

function routinesWhere(db: Database, condition: SQL | undefined): Promise<Routine[]> {
  return db.select(ROUTINE_FIELDS).from(routines).where(condition).orderBy(routines.id);
}

export function routinesOwnedBy(db: Database, memberId: string): Promise<Routine[]> {
  return routinesWhere(db, eq(routines.owner_id, memberId));
}

/** The visible exercises and the published curated routines, as of one moment. */
export function readCatalogue(db: Database): Promise<Catalogue> {
  return db.transaction(
    async (snapshot) => ({
      exercises: await snapshot
        .select(EXERCISE_FIELDS)
        .from(exercises)
        .where(and(eq(exercises.published, true), eq(exercises.vetted, true)))
        .orderBy(exercises.id),
      routines: await routinesWhere(snapshot, and(isNull(routines.owner_id), eq(routines.published, true))),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
