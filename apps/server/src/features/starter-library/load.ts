import {
  starterClips,
  starterExercises,
  starterRoutines,
  type StarterExercise,
  type StarterRoutine,
} from '@veteran-fitness/content';
import type { RoutineItem } from '@veteran-fitness/core/schemas/catalogue';
import { asc, eq, inArray, sql } from 'drizzle-orm';
import { v5 as idFromName } from 'uuid';
import { sha256 } from '../../platform/callers';
import type { Database } from '../../platform/database/connection';
import { exercises, routineItems, routines, starterItems } from '../../platform/database/schema';

const ID_NAMESPACE = '6f1d3c52-8a47-4b9e-b0c3-52e7d9a41f68';

export interface Library {
  exercises: StarterExercise[];
  routines: StarterRoutine[];
  clips: typeof starterClips;
}

export const STARTER_LIBRARY: Library = {
  exercises: starterExercises,
  routines: starterRoutines,
  clips: starterClips,
};

type LedgerEntry = typeof starterItems.$inferSelect;
type Ledger = Map<string, LedgerEntry>;

/** The same in every database and every release. */
export function starterId(kind: 'exercise' | 'routine', slug: string): string {
  return idFromName(`${kind}/${slug}`, ID_NAMESPACE);
}

// These hold the flags too, so to vet or withdraw an item is to edit it: its words then stay as the curator saw them.
function exerciseHash(row: typeof exercises.$inferInsert): string {
  const { title, aliases, category, difficulty, duration_sec, equipment, locations } = row;
  const { instructions, easier_way, caution, vetted, published } = row;
  const facts = [title, aliases, category, difficulty, duration_sec, equipment, locations];
  return sha256(JSON.stringify([...facts, instructions, easier_way, caution, vetted, published]));
}

function routineHash(
  { title, published }: { title: string; published: boolean },
  items: RoutineItem[],
): string {
  return sha256(JSON.stringify([title, published, items.map((item) => [item.exercise_id, item.rest_sec])]));
}

async function record(tx: Database, entry: LedgerEntry): Promise<void> {
  await tx.insert(starterItems).values(entry).onConflictDoUpdate({ target: starterItems.id, set: entry });
}

async function loadExercises(
  tx: Database,
  library: Library,
  ledger: Ledger,
  visible: boolean,
): Promise<void> {
  const rows = await tx
    .select()
    .from(exercises)
    .where(inArray(exercises.id, [...ledger.keys()]))
    .for('no key update');
  const stored = new Map(rows.map((row) => [row.id, row]));

  for (const { slug, ...fields } of library.exercises) {
    const id = starterId('exercise', slug);
    const content = { ...fields, vetted: visible, published: true };
    const content_hash = exerciseHash(content);
    const keys = library.clips[slug];
    const clip = keys && {
      video_key: keys.video_key,
      thumbnail_key: keys.thumbnail_key,
      video_kind: 'animated' as const,
    };
    const [entry, row] = [ledger.get(id), stored.get(id)];

    if (!entry) {
      await tx.insert(exercises).values({ id, ...content, ...clip });
      await record(tx, { id, content_hash, video_key: clip?.video_key ?? null });
    }
    if (!entry || !row) continue;

    const takesContent = content_hash !== entry.content_hash && exerciseHash(row) === entry.content_hash;
    // Even where the words were edited, since a release ships only its own clips.
    const hasStarterClip = row.video_key === entry.video_key;
    const takesClip =
      hasStarterClip &&
      clip &&
      (clip.video_key !== row.video_key || clip.thumbnail_key !== row.thumbnail_key);
    if (!takesContent && !takesClip) continue;

    await tx
      .update(exercises)
      .set({ ...(takesContent && content), ...(takesClip && clip) })
      .where(eq(exercises.id, id));
    await record(tx, {
      ...entry,
      ...(takesContent && { content_hash }),
      ...(takesClip && { video_key: clip.video_key }),
    });
  }
}

async function isUnedited(tx: Database, { id, content_hash }: LedgerEntry): Promise<boolean> {
  const [row] = await tx.select().from(routines).where(eq(routines.id, id)).for('no key update');
  const items = await tx
    .select()
    .from(routineItems)
    .where(eq(routineItems.routine_id, id))
    .orderBy(asc(routineItems.position));
  return row !== undefined && routineHash(row, items) === content_hash;
}

async function loadRoutines(tx: Database, library: Library, ledger: Ledger, visible: boolean): Promise<void> {
  const existing = new Set((await tx.select({ id: exercises.id }).from(exercises)).map((row) => row.id));

  for (const routine of library.routines) {
    const id = starterId('routine', routine.slug);
    const content = { title: routine.title, published: visible };
    const items = routine.items.map(({ exercise, rest_sec }, position) => ({
      routine_id: id,
      position,
      exercise_id: starterId('exercise', exercise),
      rest_sec,
    }));
    const content_hash = routineHash(content, items);
    const entry = ledger.get(id);

    if (entry?.content_hash === content_hash) continue;
    if (items.some((item) => !existing.has(item.exercise_id))) continue;
    if (entry && !(await isUnedited(tx, entry))) continue;

    await tx
      .insert(routines)
      .values({ id, source: 'curated', ...content })
      .onConflictDoUpdate({ target: routines.id, set: content });
    await tx.delete(routineItems).where(eq(routineItems.routine_id, id));
    await tx.insert(routineItems).values(items);
    await record(tx, { id, content_hash, video_key: null });
  }
}

/**
 * Adds what the database has never had, and updates what no curator has touched. Unless `visible`,
 * exercises arrive unvetted and routines as drafts.
 */
export async function loadStarterLibrary(
  db: Database,
  { visible }: { visible: boolean },
  library = STARTER_LIBRARY,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('starter-library'))`);
    const ledger: Ledger = new Map((await tx.select().from(starterItems)).map((entry) => [entry.id, entry]));
    await loadExercises(tx, library, ledger, visible);
    await loadRoutines(tx, library, ledger, visible);
  });
}
