// Rewrites the one migration from the schema. Once a release is in use, add migrations with
// `drizzle-kit generate` instead.
import { execSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

const SCHEMA = 'src/platform/database/schema';

rmSync('migrations', { recursive: true, force: true });
execSync(
  `drizzle-kit generate --dialect postgresql --schema ${SCHEMA}/index.ts --out migrations --name initial`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

// Drizzle has no way to declare an extension or a trigger.
const migration = 'migrations/0000_initial.sql';
const parts = [
  'CREATE EXTENSION IF NOT EXISTS pg_trgm;',
  readFileSync(migration, 'utf8'),
  readFileSync(`${SCHEMA}/triggers.sql`, 'utf8'),
];
writeFileSync(migration, parts.join('--> statement-breakpoint\n'));
console.log(`Wrote ${migration}`);
