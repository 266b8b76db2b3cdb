import { button, expect, heading, newEmail, signInByCode, test } from './support';

test('a new member signs in by code, answers three steps, and stays signed in', async ({ page, server }) => {
  const email = newEmail();
  await page.goto(server.url);
  await signInByCode(page, `  ${email.toUpperCase()} `);

  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one kind of equipment.');
  await page.getByRole('checkbox', { name: 'Bodyweight only' }).click();
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await expect(page.getByRole('checkbox', { name: 'Bodyweight only' })).not.toBeChecked();
  await button(page, 'Next').click();

  await page.getByRole('radio', { name: '15 minutes' }).click();
  await button(page, 'Next').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: '15 minutes' })).toBeChecked();
  await button(page, 'Next').click();

  await page.getByRole('radio', { name: 'Outdoors' }).click();
  await button(page, 'Save and see my workouts').click();
  await expect(page.getByText('Choose at least one goal.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Balance' }).click();
  await button(page, 'Save and see my workouts').click();
  await expect(heading(page, 'Fits you')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Fits you')).toBeVisible();
  expect((await (await server.signIn(email)).get('/profile')).body).toMatchObject({
    equipment: ['dumbbells'],
    session_minutes: 15,
    location: 'outdoors',
    goals: ['balance'],
  });
});

test('a bad address and a wrong code each say so, and a code pasted with a hyphen works', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill('pat@example');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await page.getByLabel('E-mail address').fill(member.email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Sign-in code').fill('012345');
  await expect(page.getByRole('alert')).toContainText('code');
  await expect(page.getByLabel('Sign-in code')).toHaveValue('012345');

  await page.reload();
  await expect(page.getByText(member.email)).toBeVisible();
  await page.getByLabel('Sign-in code').fill(' 123-456');
  await expect(heading(page, 'Fits you')).toBeVisible();
});

test('a member signs in by password, after a wrong one', async ({ page, server }) => {
  const member = await server.member();
  await member.put('/profile/password', { password: 'a long enough phrase' });
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill(member.email);
  await button(page, 'Use my password').click();

  await page.getByRole('textbox', { name: 'Password' }).fill('not the phrase');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('password');
  await page.getByRole('textbox', { name: 'Password' }).fill('a long enough phrase');
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Fits you')).toBeVisible();
});

test('a workout starts on a phone that opens --lan, where plain HTTP withholds some browser features', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    delete Crypto.prototype.randomUUID;
    for (const feature of ['serviceWorker', 'locks', 'wakeLock']) delete Navigator.prototype[feature];
    delete window.caches;
  });
  await page.goto(server.url);
  await signInByCode(page, (await server.member()).email);
  await button(page, /^Start /)
    .first()
    .click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await button(page, 'Quit').click();
  await button(page, 'Quit workout').click();
  await expect(heading(page, 'Fits you')).toBeVisible();
});
