import type { Page } from '@playwright/test';
import { addExercise, storedKey } from '../apps/server/src/features/staff/testing/library';
import { HAS_FFMPEG, phoneRecording } from '../apps/server/src/features/staff/testing/recordings';
import { bodyOf, button, expect, heading, openApp, test, type TestServer } from './support';
import { readList, titleOf } from './support/lists';
import { choose, DESKTOP, link, rowWith, settledFaults, signInToStaffArea } from './support/staff';

test.use(DESKTOP);

const LIVE = { vetted: true, published: true };
const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const panel = (page: Page, name: string) => page.getByRole('region', { name });

/** Three live exercises of two minutes each. */
async function stockLibrary(server: TestServer) {
  const curator = await server.curator();
  const add = async (title: string, fields: object) =>
    addExercise(curator, {
      title,
      duration_sec: 120,
      video_key: await storedKey(server),
      ...LIVE,
      ...fields,
    });
  return {
    curator,
    curl: await add('Seated Curl', { category: 'strength', video_kind: 'animated' }),
    twist: await add('Seated Twist', { category: 'mobility' }),
    push: await add('Wall Push-Up', { category: 'strength', locations: ['home'] }),
  };
}

const routineOf = (title: string, exercises: { id: string }[]) => ({
  title,
  published: true,
  items: exercises.map(({ id }) => ({ exercise_id: id, rest_sec: 0 })),
});

test("a new exercise with a phone's video takes its place in a member's Library once vetted and published", async ({
  page,
  context,
  emptyServer: server,
}) => {
  test.skip(!HAS_FFMPEG, 'ffmpeg is not installed');
  test.slow();
  await stockLibrary(server);
  const phone = await context.newPage();
  await phone.setViewportSize({ width: 390, height: 844 });
  async function expectLibrary(titles: string[]) {
    await phone.bringToFront();
    // A new member has no stored copy, so the list can only be what the server has now.
    const member = await server.member({ location: 'chair', goals: ['strength'] });
    await openApp(phone, member, '/library');
    expect((await readList(phone, 'exercise-row')).map(titleOf)).toEqual(titles);
    await page.bringToFront();
  }
  const without = ['Seated Curl', 'Seated Twist', 'Wall Push-Up'];

  await signInToStaffArea(page, server, 'curator@example.test');
  await link(page, 'New exercise').click();
  await titleField(page).fill('Armrest Press');
  await choose(page, 'Category', 'Strength');
  await choose(page, 'Difficulty', 'Moderate');
  await page.getByLabel('In a chair').check();
  await page.getByLabel('Instructions').fill('Hold the armrests.\nPress down.');
  await button(page, 'Save').click();

  await button(page, 'Publish').click();
  await expect(page.getByText('"Armrest Press" has no video yet')).toBeVisible();

  const recording = await phoneRecording();
  const pick = (buffer: Buffer) =>
    page
      .getByLabel('Video file')
      .setInputFiles({ name: 'IMG_0042.MOV', mimeType: 'video/quicktime', buffer });
  await pick(recording.subarray(0, 2000));
  await expect(panel(page, 'Video')).toContainText('cut short');
  await pick(recording);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await expect(button(page, 'Use this video')).toBeDisabled({ timeout: 60_000 });
  await page.getByLabel('New upload').evaluate((video: HTMLVideoElement) => video.play());
  await expect(button(page, 'Use this video')).toBeEnabled();
  expect(await settledFaults(page)).toEqual([]);
  await page.getByLabel('Caution').fill('Typed during the upload.');
  await button(page, 'Use this video').click();
  await expect(page.getByLabel('Video demonstration')).toBeVisible();
  await expect(page.getByLabel('Caution')).toHaveValue('Typed during the upload.');
  await button(page, 'Save').click();

  await button(page, 'Publish').click();
  await expect(panel(page, 'Status')).toContainText('Waiting to be vetted');
  await expectLibrary(without);

  await button(page, 'Withdraw').click();
  await button(page, 'Mark as vetted').click();
  await expect(panel(page, 'Status')).toContainText('Vetted, not published');
  await expectLibrary(without);

  await button(page, 'Publish').click();
  await expect(panel(page, 'Status')).toContainText('Members can see this exercise');
  // It scores 3, as the curl does, and the curl is gentler.
  await expectLibrary(['Seated Curl', 'Armrest Press', 'Seated Twist', 'Wall Push-Up']);

  await phone.bringToFront();
  await button(phone, /^Armrest Press:/).click();
  await expect(phone.locator('video')).toHaveJSProperty('videoHeight', 320);
});

test('exercises are searched, filtered and changed in bulk, and withdrawing first shows the routines that would go', async ({
  page,
  emptyServer: server,
}) => {
  const { curator, curl, twist, push } = await stockLibrary(server);
  bodyOf(await curator.post('/staff/routines', routineOf('With the Curl', [twist, curl])));
  bodyOf(await curator.post('/staff/routines', routineOf('Without It', [twist, push])));
  const titles = page.getByRole('table').getByRole('link');
  await signInToStaffArea(page, server, 'curator@example.test');

  await page.getByLabel('Search').fill('pushups');
  await expect(titles).toHaveText(['Wall Push-Up']);
  await page.getByLabel('Search').fill('');
  await choose(page, 'Video', 'Still animated');
  await expect(titles).toHaveText(['Seated Curl']);

  await rowWith(page, 'Seated Curl').getByRole('checkbox').check();
  await button(page, 'Withdraw').click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText(['With the Curl']);
  expect(bodyOf(await curator.get('/catalogue')).routines).toHaveLength(2);
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(rowWith(page, 'Seated Curl')).toContainText('Vetted, not published');
  expect(bodyOf(await curator.get('/catalogue')).routines).toMatchObject([{ title: 'Without It' }]);

  await choose(page, 'Video', 'Any');
  await expect(titles).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Select this page' }).check();
  await button(page, 'Publish').click();
  await expect(rowWith(page, 'Live')).toHaveCount(3);
});

test("an edit outlasts a failed save, and leaves another curator's change alone", async ({
  page,
  emptyServer: server,
}) => {
  const { curator, curl } = await stockLibrary(server);
  await signInToStaffArea(page, server, 'curator@example.test');
  await link(page, 'Seated Curl').click();
  await titleField(page).fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText("Title can't be empty.")).toBeVisible();

  await titleField(page).fill('Seated Arm Curl');
  await page.getByLabel('Other names').fill('Biceps curl\n\nArm bend\n');
  await page.route('**/staff/exercises/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByText("We couldn't reach the server")).toBeVisible();
  await expect(panel(page, 'Status')).toContainText('Save your changes');
  page.once('dialog', (question) => question.dismiss());
  await Promise.all([page.waitForEvent('dialog'), link(page, 'Routines').click()]);

  bodyOf(await curator.patch(`/staff/exercises/${curl.id}`, { duration_sec: 30, published: false }));
  await button(page, 'Save').click();
  await expect(heading(page, 'Seated Arm Curl')).toBeVisible();
  await expect(button(page, 'Publish')).toBeVisible();
  expect(bodyOf(await curator.get('/staff/catalogue')).exercises).toContainEqual({
    ...curl,
    title: 'Seated Arm Curl',
    aliases: ['Biceps curl', 'Arm bend'],
    duration_sec: 30,
    published: false,
  });
});

test("a routine is built with a live total, and once published fills a hole in coverage as on a member's Home", async ({
  page,
  emptyServer: server,
}) => {
  const { curator, curl, twist, push } = await stockLibrary(server);
  bodyOf(await curator.post('/staff/routines', routineOf('Standing Four', [push, push])));
  const cell = button(page, /^5 minutes, In a chair/);
  await signInToStaffArea(page, server, 'curator@example.test');
  await link(page, 'Coverage').click();
  await choose(page, 'Goal', 'Strength');
  await expect(cell).toContainText('3 of 5');

  await link(page, 'Routines').click();
  await link(page, 'New routine').click();
  await titleField(page).fill('Seated Five');
  for (const [index, typed] of ['curl', 'twist'].entries()) {
    await button(page, 'Add an exercise').click();
    await page.getByRole('combobox', { name: 'Exercise' }).nth(index).fill(typed);
    await page.getByRole('option', { name: typed }).click();
  }
  await expect(panel(page, 'Total').getByRole('status')).toHaveText('4 min');
  await page.getByLabel('Rest after').last().fill('30');
  await expect(panel(page, 'Total').getByRole('status')).toHaveText('4 min 30 sec');
  await button(page, 'Move up').last().click();
  await button(page, 'Save').click();
  await expect(panel(page, 'Status')).toContainText('Draft');
  await button(page, 'Publish').click();
  await expect(panel(page, 'Status')).toContainText('Members can see this routine');

  const member = await server.member({ location: 'chair', session_minutes: 5, goals: ['strength'] });
  const home = bodyOf(await member.get('/routines?view=home')).items;
  expect(home).toMatchObject([
    {
      title: 'Seated Five',
      items: [
        { exercise_id: twist.id, rest_sec: 30 },
        { exercise_id: curl.id, rest_sec: 0 },
      ],
    },
    { title: 'Standing Four' },
  ]);
  await link(page, 'Coverage').click();
  await expect(cell).toContainText('5 of 5');
  await cell.click();
  await expect(page.getByRole('dialog').getByRole('link')).toHaveText(['Seated Five', 'Standing Four']);
});
