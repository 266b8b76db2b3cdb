import { and, isNotNull } from 'drizzle-orm';
import { exercises } from '../platform/database/schema';
import { insertMember } from './cast';
import type { Scene } from './route-table';
import type { TestServer } from './server';

/** A scene with a new owner, on a local server that has the starter library. */
export async function localScene(server: TestServer): Promise<Scene> {
  const [exercise] = await server.db
    .select()
    .from(exercises)
    .where(and(exercises.vetted, exercises.published, isNotNull(exercises.video_key)))
    .limit(1);
  return {
    db: server.db,
    owner: await insertMember(server),
    curator: await insertMember(server, { role: 'curator' }),
    exercise,
    codeFor: async () => '123456',
  };
}
