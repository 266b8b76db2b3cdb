import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { staffRoutes } from '../apps/server/src/features/staff/testing/routes';
import { bodyOf, button, createClient, expect, heading, test } from './support';
import { DESKTOP, link, signInToStaffArea } from './support/staff';

test.use(DESKTOP);

const storedToken = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('staff-account')!).token);

for (const { role, home, othersPage } of [
  { role: 'curator', home: 'Exercises', othersPage: 'reports' },
  { role: 'moderator', home: 'Reports', othersPage: 'exercises' },
]) {
  test(`the server refuses a ${role} the other role's routes, whatever the browser claims`, async ({
    page,
    server,
  }) => {
    await signInToStaffArea(page, server, `${role}@example.test`);
    await expect(heading(page, home)).toBeVisible();
    await page.goto(`${server.url}/admin/#/${othersPage}`);
    await expect(heading(page, 'Not found')).toBeVisible();

    const others = (await staffRoutes(server)).filter((route) => route.role !== role);
    const otherRole = others[0]!.role;
    const token = await storedToken(page);
    await page.evaluate(
      (account) => localStorage.setItem('staff-account', account),
      JSON.stringify({ token, role: otherRole }),
    );
    await page.reload();
    await expect(page.getByRole('main')).toContainText(`Only a ${otherRole} can do that.`);

    const caller = createClient(server.url, token);
    for (const { method, path } of others) {
      expect((await caller.request(method, path.replace('{id}', randomUUID()))).status, path).toBe(403);
    }
  });
}

test('a member is turned away at sign-in, and the server refuses them every staff route', async ({
  page,
  server,
}) => {
  const member = await server.member();
  for (const { method, path } of await staffRoutes(server)) {
    expect((await member.request(method, path.replace('{id}', randomUUID()))).status, path).toBe(403);
  }
  await signInToStaffArea(page, server, member.email);
  await expect(page.getByRole('alert')).toContainText('This area is for curators and moderators.');
});

test('staff sign in by password, sign out, and are sent back when their token ends', async ({
  page,
  emptyServer: server,
}) => {
  bodyOf(await (await server.curator()).put('/profile/password', { password: 'a long password' }));
  async function signIn(password: string) {
    await page.getByLabel('E-mail address').fill('Curator@example.test');
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
  }
  await page.goto(`${server.url}/admin/`);
  await button(page, 'Use a password').click();
  await signIn('a wrong one');
  await expect(page.getByRole('alert')).toContainText("don't match");
  await signIn('a long password');
  await expect(heading(page, 'Exercises')).toBeVisible();

  const first = createClient(server.url, await storedToken(page));
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Staff sign-in')).toBeVisible();
  expect((await first.get('/profile')).status).toBe(401);

  await button(page, 'Use a password').click();
  await signIn('a long password');
  await expect(page.getByText('There are no exercises yet.')).toBeVisible();
  await createClient(server.url, await storedToken(page)).post('/auth/sign-out');
  await link(page, 'Coverage').click();
  await expect(heading(page, 'Staff sign-in')).toBeVisible();
});
