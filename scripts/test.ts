import { readFileSync, rmSync } from 'node:fs';
import { installedBrowser } from './lib/browser';
import { buildStale } from './lib/build-stale';
import { run } from './lib/run';

interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

const REPORT = `${process.cwd()}/.cache/test-report.json`;
const total: Tally = { passed: 0, failed: 0, skipped: 0 };

/** Runs a test command that writes a JSON report, in the format of Jest (and Vitest) or of Playwright. */
function runTests(command: string): boolean {
  rmSync(REPORT, { force: true });
  const succeeded = run(command, { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT });
  const report = JSON.parse(readFileSync(REPORT, 'utf8'));
  total.passed += report.numPassedTests ?? report.stats.expected;
  total.failed += report.numFailedTests ?? report.stats.unexpected;
  total.skipped += report.numPendingTests ?? report.stats.skipped;
  return succeeded;
}

const STEPS: Record<string, () => boolean> = {
  lint: () => run('npm run --silent lint && prettier --check --log-level warn .'),
  types: () => run('npm run --silent types'),
  build: buildStale,
  unit: () => runTests(`vitest run --reporter=default --reporter=json --outputFile="${REPORT}"`),
  phone: () => runTests(`npm test --silent --workspace apps/mobile -- --json --outputFile="${REPORT}"`),
  browser: () =>
    (installedBrowser() !== undefined || run('playwright install chromium')) &&
    runTests('playwright test --reporter=list,json'),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const failedSteps = chosen.filter((name) => {
  const step = STEPS[name];
  console.log(
    step ? `\n=== ${name} ===` : `No step "${name}". The steps are: ${Object.keys(STEPS).join(', ')}.`,
  );
  return !step?.();
});

if (total.skipped > 0) {
  console.log('\nThe skipped tests need Postgres or ffmpeg to be installed.');
  if (process.env.CI) failedSteps.push('no test may be skipped in CI');
}
if (failedSteps.length > 0) console.log(`\nFailed: ${failedSteps.join(', ')}`);
console.log(`\n${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
process.exitCode = failedSteps.length > 0 ? 1 : 0;
