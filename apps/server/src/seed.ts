import { setRole } from './features/profile/queries';
import { loadStarterLibrary } from './features/starter-library/load';
import type { Platform } from './platform/platform';

export const LOCAL_STAFF = { curator: 'curator@example.test', moderator: 'moderator@example.test' } as const;

/** What every start puts in the database. */
export async function seed(
  { db, settings }: Platform,
  { starterLibrary } = { starterLibrary: true },
): Promise<void> {
  const isLocal = settings.mode !== 'production';
  if (starterLibrary) await loadStarterLibrary(db, { visible: isLocal });
  if (!isLocal) return;
  await setRole(db, LOCAL_STAFF.curator, 'curator');
  await setRole(db, LOCAL_STAFF.moderator, 'moderator');
}
