import type { Page } from '@playwright/test';
import { button, expect, heading, openApp, tab, test } from './support';
import { accessFaults } from './support/access';
import {
  addNineMinuteRoutine,
  finishNineMinutes,
  installClock,
  logSession,
  MINUTE,
  sessionsOf,
  startNineMinutes,
  tile,
  TODAY,
} from './support/workouts';

const countdown = (page: Page) => page.getByRole('timer').last();
const dialog = (page: Page) => page.getByRole('alertdialog');

test.beforeEach(({ page }) => installClock(page));

test('Acceptance check 3: finishing a 9-minute routine marks today, and adds 9 minutes and one workout', async ({
  page,
  emptyServer,
}) => {
  const routine = await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  for (const daysAgo of [2, 1]) await logSession(member, daysAgo);
  await openApp(page, member, `/routine/${routine.id}`);
  await button(page, 'Start').click();

  await expect(page.getByText('Exercise 1 of 3', { exact: true })).toBeVisible();
  await expect(page.getByText('Video unavailable')).toBeVisible();
  await expect(page.getByText('Begin Arm Circles slowly.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Spoken cues' })).not.toBeChecked();
  await page.clock.fastForward(170_000);
  await expect(heading(page, 'Next: Seated March')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(heading(page, 'Seated March')).toBeVisible();
  await page.clock.fastForward(355_000);

  await expect(page.getByText('9 minutes')).toBeVisible();
  await page.getByRole('radio', { name: 'About right' }).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(page.getByRole('main').getByText('3-day streak', { exact: true })).toBeVisible();
  await button(page, 'See progress').click();

  await expect(button(page, 'Wednesday, June 10, today, workout completed')).toBeVisible();
  await expect(tile(page, 'Total minutes: 29')).toBeVisible();
  await expect(tile(page, 'Workouts: 3')).toBeVisible();
  expect((await sessionsOf(member))[0]).toMatchObject({
    routine_id: routine.id,
    local_date: TODAY,
    minutes: 9,
    completed: true,
    effort: 3,
  });
});

test('Acceptance check 4: quitting at 30% logs nothing; from 50% it logs "Ended early", uncounted', async ({
  page,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);

  await startNineMinutes(page);
  await page.clock.fastForward(0.3 * 9 * MINUTE);
  await button(page, 'Quit').click();
  await expect(dialog(page)).toContainText('nothing will be logged');
  await button(page, 'Quit workout').click();
  await tab(page, 'Progress').click();
  await expect(page.getByText('No workouts yet today.')).toBeVisible();
  await expect(button(page, /^Resume workout/)).toHaveCount(0);
  expect(await sessionsOf(member)).toEqual([]);

  await tab(page, 'Home').click();
  await startNineMinutes(page);
  await page.clock.fastForward(0.5 * 9 * MINUTE);
  await button(page, 'Quit').click();
  await expect(dialog(page)).toContainText('logged as "Ended early", with 5 minutes');
  await button(page, 'Quit workout').click();
  await button(page, 'Save').click();
  await button(page, 'See progress').click();
  await expect(button(page, 'Delete Nine Minutes')).toBeVisible();
  await expect(tile(page, 'Workouts: 0')).toBeVisible();
  await expect.poll(() => sessionsOf(member)).toMatchObject([{ completed: false, minutes: 5 }]);
});

test('pauses and skipped time are not counted, and the stop signs are one tap away', async ({
  page,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await startNineMinutes(page);
  await page.clock.fastForward(100_000);

  await button(page, 'When to stop').click();
  await expect(page.getByText('Severe shortness of breath')).toBeVisible();
  await button(page, 'Close').click();
  const left = await countdown(page).innerText();
  await page.clock.fastForward(20 * MINUTE);
  await expect(countdown(page)).toHaveText(left);
  expect(await accessFaults(page)).toEqual([]);

  for (let step = 0; step < 5; step++) await button(page, 'Skip').click();
  await expect(page.getByText('2 minutes')).toBeVisible();
  // Leaving the summary without Save logs it too.
  await page.goBack();
  await expect.poll(() => sessionsOf(member)).toMatchObject([{ completed: true, minutes: 2, effort: null }]);
});

test('a workout survives a restart, and starting another asks first', async ({ page, emptyServer }) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await startNineMinutes(page);
  await page.clock.fastForward(5 * MINUTE);
  await expect(heading(page, 'Seated March')).toBeVisible();

  await page.goto(`${member.url}/app/`);
  await button(page, 'Resume workout: Nine Minutes, Exercise 2 of 3').click();
  await expect(heading(page, 'Seated March')).toBeVisible();
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Pause and go back').click();

  await button(page, 'Start Nine Minutes').click();
  await expect(dialog(page)).toContainText('Ended early');
  await button(page, 'End it and start this one').click();
  await expect(heading(page, 'Arm Circles')).toBeVisible();
  await expect.poll(() => sessionsOf(member)).toMatchObject([{ completed: false, minutes: 5 }]);
});

test('closing the app on the summary loses neither the session nor its rating', async ({
  page,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await finishNineMinutes(page);
  await page.getByRole('radio', { name: 'Very hard' }).click();
  expect(await sessionsOf(member)).toEqual([]);

  await page.reload();
  await expect(tile(page, 'Workouts: 1')).toBeVisible();
  await expect.poll(() => sessionsOf(member)).toMatchObject([{ effort: 5 }]);
});

test('at 320 wide with 200% text, a 45-character title wraps and every control is in reach', async ({
  page,
  emptyServer,
}) => {
  const title = 'Supported Single-Leg Balance with Arm Reaches';
  await addNineMinuteRoutine(emptyServer, [title, 'Seated March', 'Calf Raises']);
  await openApp(page, await emptyServer.member());
  await startNineMinutes(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });

  await expect(countdown(page)).toBeInViewport({ ratio: 1 });
  for (const name of ['Quit', 'Pause', 'Skip']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  const box = (await heading(page, title).boundingBox())!;
  expect(box.x + box.width).toBeLessThanOrEqual(320);
  expect(await heading(page, title).evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('a workout at 00:55 is filed under the local date', async ({ page, emptyServer }) => {
    await addNineMinuteRoutine(emptyServer);
    const member = await emptyServer.member();
    await page.clock.setSystemTime('2025-12-18T00:55:00+05:30');
    await openApp(page, member);
    await finishNineMinutes(page);
    await button(page, 'Save').click();
    await button(page, 'See progress').click();
    await expect(button(page, /workout completed$/)).toHaveAccessibleName(/December 18, today/);
    await expect.poll(() => sessionsOf(member)).toMatchObject([{ local_date: '2025-12-18' }]);
  });
});
