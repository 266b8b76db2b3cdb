import { join } from 'node:path';
import { build } from 'tsdown';

/** Spawned servers run a fresh bundle, which is what ships and starts several times sooner than the source. */
export default async function setup() {
  if (process.env.TEST_BUNDLE) return;
  const cwd = join(import.meta.dirname, '../..');
  await build({ cwd, outDir: '.cache', clean: false, logLevel: 'error' });
  process.env.TEST_BUNDLE = join(cwd, '.cache/cli.mjs');
}
