import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: BROWSER_OPTIONS,
  },
});
