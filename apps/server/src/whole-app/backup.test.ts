import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { exercises } from '../platform/database/schema';
import {
  bodyOf,
  createClient,
  idOfNew,
  insertMember,
  newSession,
  onPostgres,
  POSTGRES_BIN,
  runSql,
  startServer,
  UNUSED_SMTP_URL,
  type TestDatabase,
} from '../testing';
import { ownCluster, ownDatabase } from '../testing/own-resources';

const manual = readFileSync(new URL('../../../../docs/production.md', import.meta.url), 'utf8');
const [backUp, restore] = [...manual.split('## Backup and restore')[1].matchAll(/```sh\n(.*?)```/gs)].map(
  (block) => block[1],
);

/** One that belongs to an ordinary user, as an operator's does. */
async function operatorsDatabase(clusterUrl: string) {
  const env = await ownDatabase('postgres', clusterUrl);
  const url = Object.assign(new URL(env.DATABASE_URL!), { username: 'fitness' });
  await runSql(clusterUrl, `ALTER DATABASE ${url.pathname.slice(1)} OWNER TO fitness`);
  return { ...env, DATABASE_URL: url.href };
}

async function serveOn(env: TestDatabase['env']) {
  const database = { env, remove: async () => {} };
  const server = await startServer({
    database,
    mode: 'production',
    starterLibrary: true,
    env: { SMTP_URL: UNUSED_SMTP_URL },
  });
  onTestFinished(server.stop);
  return server;
}

test('the manual has a block for each', () => {
  expect([backUp, restore]).toEqual([
    expect.stringContaining('pg_dump'),
    expect.stringContaining('pg_restore'),
  ]);
});

if (onPostgres) {
  test.skipIf(!POSTGRES_BIN)(
    "the manual's commands bring back members, their data and uploads",
    { timeout: 120_000 },
    async () => {
      const cluster = await ownCluster();
      await runSql(cluster.url, 'CREATE USER fitness');
      const [first, second] = [await operatorsDatabase(cluster.url), await operatorsDatabase(cluster.url)];
      const run = (commands: string, { DATABASE_URL, DATA_DIR }: typeof first) =>
        execFileSync('sh', ['-ec', commands], {
          cwd: first.DATA_DIR,
          env: {
            DATABASE_URL,
            MEDIA_DIR: join(DATA_DIR, 'media'),
            PATH: POSTGRES_BIN + delimiter + process.env.PATH,
          },
        });

      const original = await serveOn(first);
      const { media } = original.platform;
      const video_key = await media.withScratchDirectory((directory) => {
        writeFileSync(join(directory, 'film.mp4'), 'a film');
        return media.add(join(directory, 'film.mp4'));
      });
      await original.db.update(exercises).set({ vetted: true, video_key });
      const member = await insertMember(original);
      bodyOf(await member.post('/sessions', newSession()));
      const postId = await idOfNew(member, '/posts', { body: 'Kept 🎉' });
      await member.put(`/posts/${postId}/like`);

      run(backUp, first);
      run(restore, second);

      const restored = createClient((await serveOn(second)).url, member.token);
      for (const path of [
        '/profile',
        '/sessions',
        '/progress',
        '/posts',
        '/exercises',
        `/media/${video_key}`,
      ]) {
        expect(bodyOf(await restored.get(path)), path).toEqual(bodyOf(await member.get(path)));
      }
      await restored.post(`/posts/${postId}/comments`, { body: 'The triggers came too.' });
      expect((await restored.get(`/posts/${postId}`)).body).toMatchObject({
        like_count: 1,
        comment_count: 1,
      });
    },
  );
}
