import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import { freePort } from './free-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries() {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return dirname(realpathSync(onPath));
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort() : [];
  return versions
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    .findLast((bin) => existsSync(join(bin, 'initdb')));
}

/** Where the Postgres programs are, if they are installed. */
export const POSTGRES_BIN = findBinaries();

/** Postgres refuses to run as root. */
function ordinaryUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export type PostgresCluster = Awaited<ReturnType<typeof startPostgresCluster>>;

/** A throw-away Postgres server on a free loopback port. Only a `durable` one flushes to disk. */
export async function startPostgresCluster({ durable = false } = {}) {
  if (!POSTGRES_BIN) throw new Error('Install Postgres, or set TEST_DATABASE_URL.');
  const directory = mkdtempSync(join(tmpdir(), 'veteran-fitness-postgres-'));
  const user = ordinaryUser();
  if (user) chownSync(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory };
  const run = (program: string, args: string[]) =>
    promisify(execFile)(join(POSTGRES_BIN, program), ['-D', directory, ...args], options);

  const port = await freePort();
  const flags = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', ['start', '-l', join(directory, 'log'), '-o', flags]);

  function remove() {
    process.off('exit', remove);
    if (existsSync(join(directory, 'postmaster.pid'))) {
      execFileSync(join(POSTGRES_BIN!, 'pg_ctl'), ['-D', directory, 'stop', '-m', 'immediate'], options);
    }
    rmSync(directory, { recursive: true, force: true });
  }

  process.on('exit', remove);
  await run('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', ['stop', '-m', mode]),
    remove,
  };
}
