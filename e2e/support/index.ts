import { test as base, expect, type Page } from '@playwright/test';
import {
  createDatabase,
  spawnServer,
  startServer,
  type Member,
  type ServerProcess,
  type TestServer,
} from '../../apps/server/src/testing';

export { expect };
export * from '../../apps/server/src/testing';

interface Fixtures {
  /** A server for this test alone, with no exercises or routines. */
  emptyServer: TestServer;
  pageGuard: void;
}

/** `server` is the built program with the starter library. Tests share it, so each makes its own members. */
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const database = await createDatabase('pglite');
      const server = await spawnServer({ env: database.env, built: true });
      await use(server);
      await server.stop();
      await database.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  emptyServer: async ({}, use) => {
    const server = await startServer({ database: 'pglite' });
    await use(server);
    await server.stop();
  },
  // Every test also proves that the page threw nothing, kept to its CSP and asked no outside host for anything.
  pageGuard: [
    async ({ context }, use) => {
      const faults: string[] = [];
      context.on('weberror', (thrown) => faults.push(String(thrown.error().stack)));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
      });
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the phone app at `path`, signed in as a member who has a profile. */
export async function openApp(page: Page, member: Member, path = '/') {
  const account = { token: member.token, userId: member.id, hasProfile: true };
  await page.goto(`${member.url}/health`);
  await page.evaluate(
    (stored) => localStorage.setItem('account', stored),
    JSON.stringify({ state: { account }, version: 1 }),
  );
  await page.goto(`${member.url}/app${path}`);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Signs in from Welcome, as a member would. */
export async function signInByCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Sign-in code').fill('123456');
}
