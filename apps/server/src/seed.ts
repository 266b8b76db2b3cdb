import { setRole } from './features/profile/queries';
import type { Platform } from './platform/platform';

export const LOCAL_STAFF = { curator: 'curator@example.test', moderator: 'moderator@example.test' } as const;

/** What every start puts in the database. */
export async function seed(platform: Platform, _options = { starterLibrary: true }): Promise<void> {
  if (platform.settings.mode === 'production') return;
  await setRole(platform.db, LOCAL_STAFF.curator, 'curator');
  await setRole(platform.db, LOCAL_STAFF.moderator, 'moderator');
}
