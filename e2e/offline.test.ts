import type { Page } from '@playwright/test';
import type { Catalogue, Routine } from '@veteran-fitness/core/schemas/catalogue';
import { bodyOf, button, expect, heading, openApp, signInByCode, startServer, tab, test } from './support';
import {
  addNineMinuteRoutine,
  finishNineMinutes,
  installClock,
  logSession,
  sessionsOf,
  tile,
} from './support/workouts';

const DAY = 86_400_000;
const strip = (page: Page) => page.getByRole('alert').filter({ hasText: /^Offline/ });
const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));
const workerIsActive = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

async function finishAndSave(page: Page) {
  await finishNineMinutes(page);
  await button(page, 'Save').click();
  await button(page, 'Done').click();
}

test.beforeEach(({ page }) => installClock(page));

test('Acceptance check 8: a routine completed offline appears once on the server after reconnecting', async ({
  page,
  context,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await expect(tile(page, 'This week: 0 min')).toBeVisible();
  await expect(button(page, 'Start Nine Minutes')).toBeVisible();

  await context.setOffline(true);
  await expect(strip(page)).toBeVisible();
  await finishAndSave(page);
  await expect(strip(page)).toContainText('1 workout to upload');
  await tab(page, 'Progress').click();
  await expect(tile(page, 'Total minutes: 9')).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  expect(await sessionsOf(member)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Waiting to upload')).toBeHidden();
  await expect(strip(page)).toBeHidden();
  await page.reload();
  await expect(tile(page, 'Total minutes: 9')).toBeVisible();
  expect(await sessionsOf(member)).toMatchObject([{ minutes: 9, completed: true }]);
});

test('after a cold start offline, weeks later, the app works from its cache and a clip opened once plays', async ({
  page,
  context,
}) => {
  const server = await startServer({ database: 'pglite', starterLibrary: true });
  const member = await server.member();
  for (const daysAgo of [1, 0]) await logSession(member, daysAgo);
  const { exercises, routines }: Catalogue = bodyOf(await member.get('/catalogue'));
  const clipsOf = ({ items }: Routine) =>
    items.map((item) => exercises.find(({ id }) => id === item.exercise_id)!.video_key);
  const routine = routines.find((each) => clipsOf(each).every(Boolean))!;
  const clips = clipsOf(routine);
  await openApp(page, member);
  await expect(tile(page, 'Current streak: 2 days')).toBeVisible();
  await expect(page.getByTestId('routine-card').first()).toBeVisible();
  await page.goto(`${member.url}/app/routine/${routine.id}`);
  await workerIsActive(page);
  for (const key of clips)
    await expect
      .poll(() => page.evaluate((url) => caches.match(url).then(Boolean), `/media/${key}`))
      .toBe(true);

  // With the server gone and the browser's own cache empty, only what the app stored can answer.
  await server.stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.clock.fastForward(20 * DAY);
  await page.goto(`${member.url}/app/`);

  await expect(strip(page)).toBeVisible();
  await expect(tile(page, 'Current streak: 0 days')).toBeVisible();
  await expect(tile(page, 'This week: 0 min')).toBeVisible();
  await expect(page.getByTestId('routine-card').first()).toBeVisible();
  await tab(page, 'Library').click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('seated march');
  await expect(button(page, /^Seated March/).first()).toBeVisible();
  await tab(page, 'Progress').click();
  await expect(tile(page, 'Total minutes: 20')).toBeVisible();
  await expect(button(page, /workout completed$/)).toHaveCount(2);

  await page.goto(`${member.url}/app/routine/${routine.id}`);
  await button(page, 'Start').click();
  const clip = page.locator('video');
  await expect
    .poll(() => clip.evaluate((video: HTMLVideoElement) => video.muted && video.currentTime > 0.3))
    .toBe(true);
  const range = await page.evaluate(async (url) => {
    const reply = await fetch(url, { headers: { Range: 'bytes=10-19' } });
    return [reply.status, (await reply.arrayBuffer()).byteLength];
  }, `/media/${clips[0]}`);
  expect(range).toEqual([206, 10]);

  const unopened = exercises.find(({ video_key }) => video_key && !clips.includes(video_key))!;
  await page.goto(`${member.url}/app/exercise/${unopened.id}`);
  await expect(page.getByText('Video unavailable')).toBeVisible();
});

test('while there is a network the page comes from the server, so a new release shows at once', async ({
  page,
  emptyServer,
}) => {
  await openApp(page, await emptyServer.member());
  await workerIsActive(page);
  const asked: string[] = [];
  emptyServer.app.server.on('request', (request) => asked.push(request.url!));
  await page.reload();
  expect(asked).toContainEqual(expect.stringMatching(/^\/app\/?$/));
});

test('an upload whose reply is lost is counted once, before and after a restart', async ({
  page,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await page.route('**/sessions', async (route) => {
    await route.fetch();
    await route.abort('timedout');
  });
  await finishAndSave(page);
  await expect.poll(() => sessionsOf(member)).toHaveLength(1);

  await page.goto(`${member.url}/app/progress`);
  await expect(button(page, 'Delete Nine Minutes')).toHaveCount(1);
  await expect(page.getByText('Waiting to upload')).toBeHidden();
  await expect(tile(page, 'Total minutes: 9')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect.poll(() => storedKeys(page)).not.toContain(`queue.v1:${member.id}`);
  expect(await sessionsOf(member)).toHaveLength(1);
});

test('after a 401 the cache is gone, and queued sessions wait for their own member', async ({
  page,
  context,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const [ann, bob] = [await emptyServer.member(), await emptyServer.member()];
  await openApp(page, ann);
  await expect(button(page, 'Start Nine Minutes')).toBeVisible();
  await context.setOffline(true);
  await finishAndSave(page);
  await finishAndSave(page);

  bodyOf(await ann.post('/auth/sign-out'));
  await context.setOffline(false);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect
    .poll(async () => (await storedKeys(page)).filter((key) => key.includes(ann.id)))
    .toEqual([`queue.v1:${ann.id}`]);

  await signInByCode(page, bob.email);
  await expect(tile(page, 'This week: 0 min')).toBeVisible();
  bodyOf(await bob.post('/auth/sign-out'));
  await page.reload();
  await signInByCode(page, ann.email);
  await expect(tile(page, 'This week: 18 min')).toBeVisible();
  const annAgain = await emptyServer.signIn(ann.email);
  await expect.poll(() => sessionsOf(annAgain)).toHaveLength(2);
  expect(await sessionsOf(await emptyServer.signIn(bob.email))).toEqual([]);
});

test('a session that the server refuses is set aside with the reason, and can be tried again', async ({
  page,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  emptyServer.setClock('2026-06-01T12:00:00Z');
  await openApp(page, member);
  await finishAndSave(page);
  await tab(page, 'Progress').click();
  await expect(heading(page, 'Not uploaded')).toBeVisible();
  await expect(page.getByText("Check the phone's date and time.")).toBeVisible();
  await expect(tile(page, 'Workouts: 0')).toBeVisible();

  emptyServer.setClock('2026-06-11T12:00:00Z');
  await button(page, 'Try again').click();
  await expect(heading(page, 'Not uploaded')).toBeHidden();
  await expect.poll(() => sessionsOf(member)).toHaveLength(1);
});

test('a session that is deleted while it waits never reaches the server', async ({
  page,
  context,
  emptyServer,
}) => {
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member();
  await openApp(page, member);
  await expect(button(page, 'Start Nine Minutes')).toBeVisible();
  await context.setOffline(true);
  await finishAndSave(page);
  await tab(page, 'Progress').click();
  await button(page, 'Delete Nine Minutes').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Waiting to upload')).toBeHidden();

  await context.setOffline(false);
  await expect(strip(page)).toBeHidden();
  await expect(tile(page, 'Workouts: 0')).toBeVisible();
  expect(await sessionsOf(member)).toEqual([]);
});
