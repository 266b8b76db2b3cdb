import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APPS = ['@veteran-fitness/server', '@veteran-fitness/mobile', '@veteran-fitness/admin', '**/apps/**'];

const forbidImports = (files, patterns, rules = {}) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }], ...rules },
});
const otherApps = { group: APPS, message: 'Apps share code through core, never with each other.' };

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', '**/.cache', 'test-results', '**/*-env.d.ts']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.recommended.at(-1).rules },
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc already checks names and members, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'packages/core/src/schemas/**', 'apps/server/src/platform/database/schema/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['apps/mobile/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's needs from its first parameter, so one that needs nothing takes `{}`.
  { files: ['e2e/support/index.ts'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['e2e/**', 'apps/server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(
    ['packages/core/**/*.ts'],
    [{ group: ['@veteran-fitness/*', 'node:*', 'react*', ...APPS], message: 'Core holds pure rules.' }],
    {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
      ],
    },
  ),
  forbidImports(['apps/{server,admin}/**/*.{ts,tsx}'], [otherApps]),
  forbidImports(
    ['apps/server/src/platform/**/*.ts'],
    [otherApps, { group: ['**/features/**'], message: 'Features use the platform, never the reverse.' }],
  ),
  forbidImports(
    ['apps/mobile/**/*.{ts,tsx}'],
    [
      otherApps,
      {
        group: ['@veteran-fitness/core/schemas/*'],
        allowTypeImports: true,
        message: 'The phone takes only types from the schemas, which keeps zod out of its bundle.',
      },
      { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons one by one.' },
    ],
  ),
]);
