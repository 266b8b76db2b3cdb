import { button, expect, heading, openApp, tab, test } from './support';
import { addRoutine } from './support/content';
import { readList, shownRows, titleOf } from './support/lists';

const firstRoutine = async (page) => (await readList(page, 'routine-card', 1))[0];

test('cards and detail screens give the reasons, and their points add up to the score', async ({
  page,
  server,
}) => {
  await openApp(page, await server.member({ location: 'chair', goals: ['balance'] }));
  expect(await firstRoutine(page)).toMatch(
    /: \d+ minutes, \d+ exercises, \w+, seated, builds balance, no equipment\.$/,
  );
  const card = shownRows(page, 'routine-card').first();
  for (const words of ['Seated', /^About \d+ min$/, 'Builds balance', 'Fit 5 of 5']) {
    await expect(card.getByText(words, { exact: true })).toBeVisible();
  }

  await card.getByRole('button').first().click();
  await expect(heading(page, 'Why this fits you')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /\+\d\spoint/ })).toHaveText([
    /every exercise seated\. \+2\spoints/,
    /your 10 minutes\. \+2\spoints/,
    /goal of balance\. \+1\spoint/,
  ]);

  await button(page, 'Back').click();
  await tab(page, 'Library').click();
  await tab(page, 'Routines').click();
  const sentences = (await readList(page, 'routine-card')).join('\n');
  for (const obstacle of ['not seated', 'longer than your 10 minutes', 'needs equipment: dumbbells']) {
    expect(sentences).toContain(obstacle);
  }
});

test("today's situation re-ranks in one tap, survives a restart, and lapses the next day", async ({
  page,
  server,
}) => {
  const member = await server.member({ equipment: ['bands'], session_minutes: 20, goals: ['strength'] });
  await page.clock.install({ time: '2026-06-10T23:00:00' });
  await openApp(page, member);
  const usual = await firstRoutine(page);

  await button(page, 'Only 5 min today').click();
  await button(page, 'In a chair today').click();
  await button(page, 'No bands today').click();
  const expected = (
    await (
      await server.member({ session_minutes: 5, location: 'chair', goals: ['strength'] })
    ).get('/routines?view=home')
  ).body.items[0];
  expect(titleOf(await firstRoutine(page))).toBe(expected.title);
  expect((await member.get('/profile')).body).toMatchObject({ session_minutes: 20, location: 'home' });

  await page.reload();
  await tab(page, 'Library').click();
  await expect(
    button(page, 'Ranked for 5 minutes, in a chair, with no equipment. Just for today. Change'),
  ).toBeVisible();

  await tab(page, 'Home').click();
  await page.clock.fastForward('02:00:00');
  await expect(button(page, 'Ranked for 20 minutes, at home, with resistance bands. Change')).toBeVisible();
  expect(await firstRoutine(page)).toBe(usual);
});

test("today's situation is reset, or made the default, in one tap", async ({ page, server }) => {
  const member = await server.member();
  await openApp(page, member);
  await button(page, 'In a chair today').click();
  await button(page, 'Reset').click();

  await button(page, 'Ranked for 10 minutes, at home, with no equipment. Change').click();
  await page.getByRole('radio', { name: '30 min' }).click();
  await page.getByRole('radio', { name: 'Outdoors' }).click();
  await button(page, 'Done').click();
  await button(page, 'Make this my default').click();
  await expect(button(page, 'Ranked for 30 minutes, outdoors, with no equipment. Change')).toBeVisible();
  expect((await member.get('/profile')).body).toMatchObject({ session_minutes: 30, location: 'outdoors' });
});

test('"Make it fit" shows its swaps, and the copy is saved, ranked, started and deleted', async ({
  page,
  emptyServer,
}) => {
  await addRoutine(emptyServer, 'Seated Press Only', { title: 'Seated Press', locations: ['chair'] });
  const { id } = await addRoutine(
    emptyServer,
    'Arms',
    { title: 'Neck Turns', category: 'mobility', locations: ['chair', 'home'] },
    { title: 'Dumbbell Press', equipment: ['dumbbells'] },
  );
  const member = await emptyServer.member({ location: 'chair', session_minutes: 5, goals: ['strength'] });
  await openApp(page, member, `/routine/${id}`);

  await button(page, /^2\. Dumbbell Press/).click();
  await expect(heading(page, 'Alternatives that fit you')).toBeVisible();
  expect((await readList(page, 'exercise-row')).map(titleOf)).toEqual(['Seated Press']);
  await button(page, 'Back').click();

  await button(page, 'Make it fit').click();
  await expect(button(page, /^2\. Seated Press.*In place of Dumbbell Press/)).toBeVisible();
  await expect(page.getByText('Seated Press replaces Dumbbell Press, which needs dumbbells.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Saved\./)).toBeVisible();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();

  await page.goto(`${member.url}/app/`);
  await expect(page.getByText('Saved by you')).toBeVisible();
  expect(titleOf(await firstRoutine(page))).toBe('Arms (seated)');
  await button(page, /^Arms \(seated\):/).click();
  await button(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(heading(page, 'Fits you')).toBeVisible();
  expect((await readList(page, 'routine-card')).map(titleOf)).toEqual(['Seated Press Only']);
});

test('Home is no dead end with nothing at the place or length, and no swap is made up', async ({
  page,
  emptyServer,
}) => {
  await addRoutine(emptyServer, 'Wall Work', { title: 'Wall Push-Up' });
  await openApp(page, await emptyServer.member({ session_minutes: 30 }));
  await expect(page.getByText(/takes about 30 minutes\. The nearest is “Wall Work”/)).toBeVisible();

  await button(page, 'In a chair today').click();
  await expect(page.getByText(/No routine for your equipment can be done seated/)).toBeVisible();
  await expect(heading(page, 'Not fully seated')).toBeVisible();
  await expect(button(page, 'Start Wall Work')).toHaveCount(0);
  await button(page, 'Make it fit: Wall Work').click();
  await expect(page.getByText(/There is no swap for Wall Push-Up/)).toBeVisible();
});

test('search forgives typing, says when it guessed, and asks the server nothing', async ({
  page,
  server,
}) => {
  await openApp(page, await server.member(), '/library');
  await shownRows(page, 'exercise-row').first().waitFor();
  const asked = [];
  page.on(
    'request',
    (request) => /\/(exercises|routines|catalogue)/.test(request.url()) && asked.push(request.url()),
  );
  const search = async (typed) => {
    await page.getByRole('searchbox').fill(typed);
    return (await readList(page, 'exercise-row')).map(titleOf);
  };

  for (const typed of ['WALL PUSHUPS', 'push-up wall', 'wall push ups ']) {
    expect(await search(typed), typed).toContain('Wall Push-Up');
    await expect(page.getByRole('status')).not.toContainText('Close matches');
  }
  expect(await search('wall psuhup')).toContain('Wall Push-Up');
  await expect(page.getByRole('status')).toContainText('Close matches');

  await page.getByRole('searchbox').fill('stretching for my bad back');
  await expect(button(page, /^Search for /)).toHaveText([/“stretch” \(\d+\)/, /“back” \(\d+\)/]);
  await button(page, /^Search for “stretch”/).click();
  expect((await readList(page, 'exercise-row')).map(titleOf)).toContain('Calf Stretch');

  await page.getByRole('searchbox').fill('zzzz (.*');
  await expect(page.getByText('No exercises match these filters')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(shownRows(page, 'exercise-row').first()).toBeVisible();
  expect(asked).toEqual([]);
});

test('each filter gives the number that it shows, on both pages, even offline', async ({
  page,
  context,
  server,
}) => {
  const member = await server.member();
  const total = async (path) => (await member.get(path)).body.total;
  await openApp(page, member, '/library');
  await shownRows(page, 'exercise-row').first().waitFor();
  await context.setOffline(true);

  await button(page, 'Filters').click();
  await page
    .getByRole('switch', { name: `Seated only (${await total('/exercises?location=chair')})` })
    .click();
  const seatedBands = await total('/exercises?location=chair&equipment=bands');
  await page.getByRole('checkbox', { name: `Resistance bands (${seatedBands})` }).click();
  await button(page, `Show ${seatedBands} exercises`).click();
  expect(await readList(page, 'exercise-row')).toHaveLength(seatedBands);

  await tab(page, 'Routines').click();
  await button(page, 'Filters (2)').click();
  const short = await total('/routines?location=chair&equipment=bands&max_sec=900');
  await page.getByRole('radio', { name: `15 min (${short})` }).click();
  await button(page, new RegExp(`^Show ${short} routine`)).click();
  expect(await readList(page, 'routine-card')).toHaveLength(short);
  await expect(button(page, 'Filters (3)')).toBeVisible();
});
