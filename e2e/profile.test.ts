import type { Page } from '@playwright/test';
import { bodyOf, button, expect, heading, openApp, signInByCode, tab, test } from './support';
import type { Member, TestServer } from './support';
import { accessFaults } from './support/access';
import { shownRows } from './support/lists';
import { addNineMinuteRoutine, finishNineMinutes, installClock } from './support/workouts';

const sheet = (page: Page) => page.getByRole('dialog');
const welcome = (page: Page) => page.getByLabel('E-mail address');
const storedKeysOf = (page: Page, id: string) =>
  page.evaluate((userId) => Object.keys(localStorage).filter((key) => key.includes(userId)), id);

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(sheet(page)).toBeHidden();
}

/** Opens the app and finishes a workout while the server refuses uploads, which leaves its session waiting. */
async function leaveSessionWaiting(page: Page, server: TestServer, member: Member) {
  await addNineMinuteRoutine(server);
  await installClock(page);
  await page.route('**/sessions', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await openApp(page, member);
  await finishNineMinutes(page);
  await button(page, 'Save').click();
  await button(page, 'Done').click();
}

test("each preference can be changed, and Home re-ranks at once, over today's change too", async ({
  page,
  server,
}) => {
  const member = await server.member();
  await openApp(page, member);
  await button(page, /^Only 5 min/).click();
  await tab(page, 'Profile').click();
  await expect(button(page, /^Place/)).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, /^Equipment/).click();
  await page.getByRole('checkbox', { name: 'Bodyweight only' }).click();
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose at least one kind of equipment.');
  await page.getByRole('checkbox', { name: 'Resistance bands' }).click();
  await save(page);
  await button(page, /^Session length/).click();
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await save(page);
  await button(page, /^Place/).click();
  await page.getByRole('radio', { name: 'In a chair' }).click();
  await save(page);
  await button(page, /^Goals/).click();
  await page.getByRole('checkbox', { name: 'Strength' }).click();
  await save(page);

  await page.context().setOffline(true);
  await tab(page, 'Home').click();
  await expect(
    button(page, 'Ranked for 15 minutes, in a chair, with resistance bands. Change'),
  ).toBeVisible();
  const [best] = bodyOf(await member.get('/routines?view=home')).items;
  await expect(shownRows(page, 'routine-card').getByText(best.title, { exact: true })).toBeInViewport();
  expect(bodyOf(await member.get('/profile')).goals).toEqual(['general_fitness', 'strength']);
});

test('name, branch and notices are saved; a failure says so and loses nothing', async ({ page, server }) => {
  const member = await server.member();
  await openApp(page, member, '/profile');
  const name = page.getByRole('textbox', { name: 'Display name' });
  const replies = page.getByRole('switch', { name: 'Replies to my posts' });
  await expect(page.getByText('Notices show only while the app is open.')).toBeVisible();

  await button(page, /^Display name/).click();
  await name.fill(' P ');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Display name needs at least 2 characters.');
  await name.fill(' Pat <b>Doe ');
  await page.route('**/profile', (route) => route.fulfill({ status: 500 }));
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Something went wrong on our side.');
  await button(page, 'Close').click();
  await replies.click();
  await expect(page.getByRole('alert')).toHaveText('Something went wrong on our side.');
  await expect(replies).toBeChecked();

  await page.unroute('**/profile');
  await button(page, /^Display name/).click();
  await expect(name).toHaveValue(' Pat <b>Doe ');
  await save(page);
  await expect(button(page, 'Display name Pat <b>Doe')).toBeVisible();
  await button(page, 'Branch of service Not set').click();
  await page.getByRole('textbox', { name: 'Branch of service' }).fill('Navy');
  await save(page);
  await replies.click();
  await page.getByRole('switch', { name: 'Milestones I reach' }).click();
  await expect
    .poll(async () => bodyOf(await member.get('/profile')))
    .toMatchObject({
      display_name: 'Pat <b>Doe',
      branch: 'Navy',
      notify_replies: false,
      notify_milestones: false,
    });
  await expect(replies).not.toBeChecked();
});

test('a password set in Profile works after signing out', async ({ page, server }) => {
  const member = await server.member();
  await openApp(page, member, '/profile');
  await button(page, /^Set a password/).click();
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Password needs at least 8 characters.');
  await page.getByLabel('New password').fill('a longer one');
  await save(page);
  await expect(button(page, 'Change password Your new password is saved')).toBeVisible();

  await button(page, 'Sign out').click();
  await welcome(page).fill(member.email);
  await expect.poll(async () => (await member.get('/profile')).status).toBe(401);
  await button(page, 'Use my password').click();
  await page.getByLabel('Password', { exact: true }).fill('a longer one');
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Fits you')).toBeVisible();
});

test('signing out warns of waiting sessions and of being offline', async ({ page, emptyServer: server }) => {
  await leaveSessionWaiting(page, server, await server.member());
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('You have 1 workout waiting to upload');
  await button(page, 'Stay signed in').click();

  await page.context().setOffline(true);
  await page.getByText(/^Offline/).waitFor();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText("You're offline");
  await button(page, 'Sign out anyway').click();
  await expect(welcome(page)).toBeVisible();
});

test('Acceptance check 12: after deleting the account, signing in starts onboarding and no post remains', async ({
  page,
  emptyServer: server,
}) => {
  const [member, other] = [await server.member(), await server.member()];
  const post = bodyOf(await member.post('/posts', { body: 'Soon to be gone' }));
  await leaveSessionWaiting(page, server, member);
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await button(page, 'Keep my account').click();
  expect((await other.get(`/posts/${post.id}`)).status).toBe(200);
  expect(await storedKeysOf(page, member.id)).not.toEqual([]);

  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(welcome(page)).toBeVisible();
  await expect.poll(() => storedKeysOf(page, member.id)).toEqual([]);
  expect(JSON.stringify(bodyOf(await other.get('/posts')))).not.toContain('Soon to be gone');
  await signInByCode(page, member.email);
  await expect(heading(page, 'Step 1 of 3')).toBeVisible();
});

test('a 401 returns to Welcome, even from an open sheet', async ({ page, server }) => {
  const member = await server.member();
  await openApp(page, member, '/profile');
  await button(page, /^Place/).click();
  await member.post('/auth/sign-out');
  await button(page, 'Save').click();
  await expect(welcome(page)).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await page.reload();
  await expect(welcome(page)).toBeVisible();
});
