import { button, expect, heading, newEmail, openApp, signInByCode, tab, test } from './support';
import { readList, shownRows, titleOf } from './support/lists';

test('Acceptance check 1: bodyweight and chair give a Home with no equipment and chair routines first', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await signInByCode(page, email);
  await page.getByRole('checkbox', { name: 'Bodyweight only' }).click();
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: '10 minutes' }).click();
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'In a chair' }).click();
  await page.getByRole('checkbox', { name: 'Strength' }).click();
  await button(page, 'Save and see my workouts').click();
  const shown = (await readList(page, 'routine-card')).map(titleOf);

  const member = await server.signIn(email);
  const { exercises, routines } = (await member.get('/catalogue')).body;
  const titlesWhereEvery = (holds) =>
    routines
      .filter(({ items }) =>
        items.every((item) => holds(exercises.find(({ id }) => id === item.exercise_id))),
      )
      .map(({ title }) => title)
      .sort();
  const withoutEquipment = titlesWhereEvery(({ equipment }) => equipment.length === 0);
  const seated = titlesWhereEvery(
    ({ equipment, locations }) => equipment.length === 0 && locations.includes('chair'),
  );

  expect(seated.length).toBeGreaterThan(0);
  expect(withoutEquipment.length).toBeLessThan(routines.length);
  expect([...shown].sort()).toEqual(withoutEquipment);
  expect(shown.slice(0, seated.length).sort()).toEqual(seated);
  const onServer = (await member.get('/routines?view=home&limit=200')).body.items;
  expect(shown).toEqual(onServer.map(({ title }) => title));
});

test('Acceptance check 2: without dumbbells, dumbbell exercises come last with a "Needs equipment" tag', async ({
  page,
  server,
}) => {
  const member = await server.member({ equipment: ['bands', 'pull_up_bar'] });
  await openApp(page, member, '/library');
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^Strength/ }).click();
  await button(page, /^Show \d+ exercises$/).click();
  const rows = await readList(page, 'exercise-row');

  const strength = (await member.get('/catalogue')).body.exercises.filter(
    ({ category }) => category === 'strength',
  );
  const titlesNeeding = (...gear) =>
    strength
      .filter(({ equipment }) => gear.some((item) => equipment.includes(item)))
      .map(({ title }) => title);
  const outOfReach = titlesNeeding('dumbbells', 'full_gym');
  expect(titlesNeeding('dumbbells').length).toBeGreaterThan(0);
  expect(rows).toHaveLength(strength.length);
  expect(rows.slice(-outOfReach.length).map(titleOf).sort()).toEqual(outOfReach.sort());
  expect(rows.filter((row) => row.includes('needs equipment'))).toEqual(rows.slice(-outOfReach.length));
  await expect(page.getByText('Needs equipment: dumbbells').first()).toBeVisible();
});

test('a failed load offers a retry, which brings the list', async ({ browser, server }) => {
  const page = await browser.newPage({ serviceWorkers: 'block' });
  await page.route('**/catalogue', (route) => route.fulfill({ status: 500 }));
  await openApp(page, await server.member());
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.unroute('**/catalogue');
  await button(page, 'Try again').click();
  await expect(shownRows(page, 'routine-card').first()).toBeVisible();
  await page.close();
});

test('with an empty library, Home and the Library say so, and an old link has a way back', async ({
  page,
  emptyServer,
}) => {
  await openApp(page, await emptyServer.member(), '/routine/gone');
  await expect(page.getByText('This is no longer in the library')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(heading(page, 'Fits you')).toBeVisible();
  await expect(page.getByText('There are no routines yet')).toBeVisible();
  await tab(page, 'Library').click();
  await expect(page.getByText('No exercises yet')).toBeVisible();
});
