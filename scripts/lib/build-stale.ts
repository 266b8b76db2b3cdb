import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { run } from './run';

interface Target {
  label: string;
  workspace: string;
  alsoReads?: string[];
}

const TARGETS: Target[] = [
  { label: 'the server', workspace: 'apps/server', alsoReads: ['content/library', 'content/clips/*.json'] },
  { label: 'the phone app for the browser (a minute or two)', workspace: 'apps/mobile' },
  { label: 'the staff area', workspace: 'apps/admin' },
];
const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages/core/src'];
const NOT_INPUTS = ['**/node_modules', '**/dist', '**/testing', '**/*.test.*', 'apps/mobile/{ios,android}'];

function fingerprint({ workspace, alsoReads = [] }: Target): string {
  const hash = createHash('sha256');
  for (const file of globSync([workspace, ...alsoReads, ...SHARED_INPUTS], { ignore: NOT_INPUTS }).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds each app whose sources changed since its last build, and says whether all are now built. */
export function buildStale(): boolean {
  return TARGETS.every((target) => {
    const stamp = `${target.workspace}/dist/.sources-hash`;
    const current = fingerprint(target);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return true;

    console.log(`Building ${target.label}…`);
    rmSync(stamp, { force: true });
    if (!run(`npm run --silent build --workspace ${target.workspace}`)) return false;
    writeFileSync(stamp, current);
    return true;
  });
}
