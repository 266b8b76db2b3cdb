import { button, expect, heading, openApp, tab, test } from './support';
import { addNineMinuteRoutine, installClock, MINUTE, sessionsOf, startNineMinutes } from './support/workouts';

test.describe('a tremor', () => {
  test.use({ hasTouch: true });

  /** Two taps on one spot, 180 ms apart by the page's clock however slow this machine is. */
  async function tapTwice(page, control) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(180);
    await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 + 4);
    await page.clock.resume();
  }

  test('pauses once, skips once, and does not press what has just appeared', async ({
    page,
    emptyServer,
  }) => {
    await addNineMinuteRoutine(emptyServer);
    await installClock(page);
    await openApp(page, await emptyServer.member());

    await tapTwice(page, button(page, /^Ranked for/));
    await button(page, 'Done').click();
    await expect(button(page, 'Ranked for 10 minutes, at home, with no equipment. Change')).toBeVisible();

    await tapTwice(page, button(page, 'Start Nine Minutes'));
    await tapTwice(page, button(page, 'Pause'));
    await tapTwice(page, button(page, 'Resume'));
    await tapTwice(page, button(page, 'Skip'));
    await expect(page.getByText('Next: Seated March')).toBeVisible();
  });
});

test("the browser's Back button takes an open sheet or question with it", async ({ page, server }) => {
  await openApp(page, await server.member());
  await tab(page, 'Library').click();
  await button(page, 'Filters').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, /^Start /)
    .first()
    .click();
  await button(page, 'Quit').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(button(page, /^Resume workout/)).toBeVisible();
});

test('workouts that end at the same moment in two tabs are both kept', async ({
  page,
  context,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await installClock(page);
  const tabs = [page, await context.newPage()];
  for (const each of tabs) {
    await openApp(each, member);
    await button(each, 'Start Nine Minutes').waitFor();
  }
  for (const each of tabs) await startNineMinutes(each);

  await context.clock.fastForward(9 * MINUTE);
  for (const each of tabs) await expect(heading(each, 'Workout complete')).toBeVisible();
  await Promise.all(tabs.map((each) => button(each, 'Save').click()));
  await expect.poll(() => sessionsOf(member)).toHaveLength(2);
});
