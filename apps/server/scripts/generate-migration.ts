// Rewrites the one migration from the schema. Once a release is in use, add migrations with
// `drizzle-kit generate` instead.
import { execSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';

const SCHEMA = 'src/platform/database/schema';

rmSync('migrations', { recursive: true, force: true });
execSync(
  `drizzle-kit generate --dialect postgresql --schema ${SCHEMA}/index.ts --out migrations --name initial`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
// Drizzle has no way to declare a trigger.
const generated = 'migrations/0000_initial.sql';
appendFileSync(generated, `--> statement-breakpoint\n${readFileSync(`${SCHEMA}/triggers.sql`, 'utf8')}`);
console.log(`Wrote ${generated}`);
