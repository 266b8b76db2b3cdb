import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { PATHS } from '../paths';
import { sha256 } from '../platform/callers';
import { connectEmbedded } from '../platform/database/embedded';
import { POSTGRES_BIN, startPostgresCluster } from './postgres-cluster';

export type DatabaseKind = 'pglite' | 'postgres';

/** The kind that this vitest project runs on. */
export const TEST_DATABASE = (process.env.TEST_DATABASE ?? 'pglite') as DatabaseKind;
export const HAS_POSTGRES = Boolean(process.env.TEST_DATABASE_URL ?? POSTGRES_BIN);
/** For what only real Postgres can show: `if (onPostgres) test(…)`. Not a skip, which fails in CI. */
export const onPostgres = TEST_DATABASE === 'postgres';

/** A migrated embedded database to copy, as making one takes seconds. */
export async function embeddedTemplate() {
  const cache = join(PATHS.migrations, '../../../node_modules/.cache/test-databases');
  const journal = readFileSync(join(PATHS.migrations, 'meta/_journal.json'), 'utf8');
  const template = join(cache, sha256(journal).slice(0, 16));
  if (!existsSync(template)) {
    await mkdir(cache, { recursive: true });
    const draft = await mkdtemp(join(cache, 'draft-'));
    await (await connectEmbedded(draft, pino())).close();
    // Another process may have finished first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  return template;
}

let ownCluster: ReturnType<typeof startPostgresCluster> | undefined;

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** An empty database. Postgres is the server at `serverUrl`, or else one that lasts as long as this process. */
export async function createDatabase(
  kind = TEST_DATABASE,
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<TestDatabase> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'veteran-fitness-test-'));
  const removeFiles = () => rm(DATA_DIR, { recursive: true, force: true });
  if (kind === 'pglite') {
    await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFiles };
  }

  const server = serverUrl ?? (await (ownCluster ??= startPostgresCluster())).url;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(server), { pathname: name }).href },
    async remove() {
      await runSql(server, `DROP DATABASE ${name} WITH (FORCE)`);
      await removeFiles();
    },
  };
}
