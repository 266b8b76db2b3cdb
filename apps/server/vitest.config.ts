import { defineConfig } from 'vitest/config';

/** The same tests run as two projects, one for each kind of database. */
function serverProject(database: string) {
  return {
    test: {
      name: `server-${database}`,
      root: import.meta.dirname,
      include: ['src/**/*.test.ts'],
      env: { TEST_DATABASE: database },
      globalSetup: ['src/testing/setup-bundle.ts', `src/testing/setup-${database}.ts`],
      setupFiles: 'src/testing/setup-file.ts',
      testTimeout: 60_000,
      hookTimeout: 120_000,
    },
  };
}

export const SERVER_PROJECTS = [serverProject('pglite'), serverProject('postgres')];

export default defineConfig({ test: { projects: SERVER_PROJECTS } });
