import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { StartError } from '../errors';

const STALE_MS = 5000;

function isRunning(pid: number): boolean {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Two processes on one embedded database would silently lose writes. Resolves to the release function. */
export async function lockDirectory(directory: string): Promise<() => Promise<void>> {
  await mkdir(directory, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new StartError(`DATA_DIR (${directory}) can't be made: ${error.code}`);
  });
  const lockfilePath = join(directory, 'lock');
  const pidFile = join(directory, 'pid');
  const inUse = new StartError(
    `Another process is using ${directory}. Stop it, or choose another DATA_DIR. If none is running, remove ${lockfilePath}.`,
  );

  // A paused owner stops refreshing the lock, but still holds the database.
  const owner = Number(await readFile(pidFile, 'utf8').catch(() => 0));
  if (existsSync(lockfilePath) && owner !== process.pid && isRunning(owner)) throw inUse;

  // The retries outlast the lock of a process that was killed.
  const retries = { retries: 14, factor: 1, minTimeout: 500 };
  const release = await lockfile
    .lock(directory, { lockfilePath, stale: STALE_MS, retries })
    .catch((error) => {
      throw error.code === 'ELOCKED' ? inUse : error;
    });
  await writeFile(pidFile, String(process.pid));
  return release;
}
