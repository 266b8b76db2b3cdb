import { button, expect, heading, openApp, test } from './support';
import { accessFaults } from './support/access';
import { installClock, logSession, sessionsOf, tile } from './support/workouts';

test.beforeEach(({ page }) => installClock(page));

test('Acceptance check 5: with sessions yesterday and the day before, the streak shows 2', async ({
  page,
  server,
}) => {
  const member = await server.member();
  for (const daysAgo of [2, 1]) await logSession(member, daysAgo);
  await openApp(page, member, '/progress');

  await expect(tile(page, 'Current streak: 2 days')).toBeVisible();
  await expect(button(page, /workout completed$/)).toHaveCount(2);
  await expect(page.getByRole('img', { name: 'Week of Jun 8: 20 minutes' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  // The app is left open past midnight.
  await page.clock.fastForward('13:00:00');
  await expect(tile(page, 'Current streak: 0 days')).toBeVisible();
  await expect(tile(page, 'Longest streak: 2 days')).toBeVisible();
});

test('a day in an earlier month lists its sessions, and deleting one corrects the totals', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await logSession(member, 12, { title: 'Chair Strength', minutes: 15, effort: 2 });
  await logSession(member, 0);
  await openApp(page, member, '/progress');
  await expect(tile(page, 'Total minutes: 25')).toBeVisible();

  await button(page, 'Previous month').click();
  await expect(heading(page, 'May 2026')).toBeVisible();
  await button(page, 'Friday, May 29, workout completed').click();
  await expect(page.getByText('15 min · Felt easy')).toBeVisible();
  await button(page, 'Delete Chair Strength').click();
  await button(page, 'Delete').click();

  await expect(page.getByText('No workouts on this day.')).toBeVisible();
  await expect(button(page, 'Friday, May 29')).toBeVisible();
  await expect(tile(page, 'Total minutes: 10')).toBeVisible();
  expect(await sessionsOf(member)).toHaveLength(1);
});

test('a server fault offers a retry', async ({ page, server }) => {
  await page.route('**/progress?*', (route) => route.fulfill({ status: 500 }));
  await openApp(page, await server.member(), '/progress');
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(tile(page, 'Workouts: 0')).toBeVisible();
});
