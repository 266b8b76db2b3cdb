import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PATHS } from '../paths';

export const MEDIA_KEY = /^[0-9a-f]{32}\.[a-z0-9]{3,4}$/;
const SIGNED_FOR_SEC = 15 * 60;
const SCRATCH_PREFIX = '.scratch-';
const ABANDONED_AFTER_MS = 86_400_000;

/** Files by key: the first 32 hex digits of their SHA-256, and their extension. */
export interface MediaStore {
  /** Lends an empty directory beside the store, and removes it whatever happens. */
  withScratchDirectory<Result>(work: (directory: string) => Promise<Result>): Promise<Result>;
  /** Removes the scratch directories of processes that were killed. */
  removeAbandoned(): Promise<void>;
  /** Moves a file from a scratch directory into the store, and returns its key. */
  add(file: string): Promise<string>;
  /** Removes an upload. Starter clips are never removed. */
  remove(key: string): Promise<void>;
  /** The directory that holds the key's file, if any does. */
  directoryOf(key: string): string | undefined;
  /** A short-lived path that opens media which members can't see. */
  signedPath(key: string): string;
  isSigned(key: string, query: { expires?: number; signature?: string }): boolean;
}

export function createMediaStore(uploads: string, secret: string, now: () => Date): MediaStore {
  const nowSec = (): number => Math.floor(now().getTime() / 1000);
  const sign = (key: string, expires: number): string =>
    createHmac('sha256', secret).update(`${key} ${expires}`).digest('hex');

  return {
    async withScratchDirectory(work) {
      await mkdir(uploads, { recursive: true });
      const directory = await mkdtemp(join(uploads, SCRATCH_PREFIX));
      try {
        return await work(directory);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },
    async removeAbandoned() {
      const names = existsSync(uploads) ? await readdir(uploads) : [];
      for (const name of names.filter((name) => name.startsWith(SCRATCH_PREFIX))) {
        const directory = join(uploads, name);
        const age = now().getTime() - (await stat(directory)).mtimeMs;
        if (age > ABANDONED_AFTER_MS) await rm(directory, { recursive: true, force: true });
      }
    },
    async add(file) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(file), hash);
      const key = hash.digest('hex').slice(0, 32) + extname(file);
      await rename(file, join(uploads, key));
      return key;
    },
    async remove(key) {
      if (MEDIA_KEY.test(key)) await rm(join(uploads, key), { force: true });
    },
    directoryOf(key) {
      if (!MEDIA_KEY.test(key)) return undefined;
      return [PATHS.starterClips, uploads].find((directory) => existsSync(join(directory, key)));
    },
    signedPath(key) {
      const expires = nowSec() + SIGNED_FOR_SEC;
      return `/media/${key}?expires=${expires}&signature=${sign(key, expires)}`;
    },
    isSigned(key, { expires = 0, signature = '' }) {
      const [given, wanted] = [Buffer.from(signature), Buffer.from(sign(key, expires))];
      return expires > nowSec() && given.length === wanted.length && timingSafeEqual(given, wanted);
    },
  };
}
