import type { Page } from '@playwright/test';
import { button, heading, newEmail, tab, type ServerProcess } from '.';
import { commentOn, postBy, rows, send } from './community';
import { shownRows } from './lists';

/** Goes through every screen, sheet and kind of dialog as a new member, stopping at each. */
export async function tour(page: Page, server: ServerProcess, stop: (name: string) => Promise<void>) {
  const press = (name: string | RegExp) => button(page, name).first().click();
  const at = async (name: string, landmark: ReturnType<Page['locator']>) => {
    await landmark.first().waitFor();
    await stop(name);
  };
  const sheet = async (name: string, opener: string | RegExp) => {
    await press(opener);
    await at(name, page.getByRole('dialog'));
    await press('Close');
  };
  const neighbour = await server.member();
  const post = await postBy(neighbour, 'First week done. The seated routines suit my knee.');
  await commentOn(post, neighbour, 'Ten minutes a day adds up.');

  await page.clock.install();
  await page.goto(server.url);
  await page.getByLabel('E-mail address').fill(newEmail());
  await stop('welcome');
  await press('Use my password');
  await at('password', heading(page, 'Enter your password'));
  await press('Send me a code instead');
  await at('code', heading(page, 'Enter your code'));
  await page.getByLabel('Sign-in code').fill('123456');
  await page.getByRole('checkbox', { name: 'Resistance bands' }).click();
  await stop('equipment');
  await press('Next');
  await page.getByRole('radio', { name: '10 minutes' }).click();
  await stop('length');
  await press('Next');
  await page.getByRole('radio', { name: 'At home' }).click();
  await page.getByRole('checkbox', { name: 'Strength' }).click();
  await stop('place and goals');
  await press('Save and see my workouts');

  await at('home', heading(page, 'Fits you'));
  await press('In a chair today');
  await stop('home for today');
  await sheet('situation', /^Ranked for/);
  await press('Generate a workout');
  await press('Generate');
  await at('generate', button(page, /^Start/));
  await press('Back');
  await press('AI Coach');
  await page.getByRole('textbox').fill('What helps with balance?');
  await press('Send');
  await at('coach', page.getByText(/no .*model/i));
  await sheet('help', 'Get help now');
  await press('Back');

  await tab(page, 'Library').click();
  await at('library', shownRows(page, 'exercise-row'));
  await sheet('filters', 'Filters');
  await page.getByRole('searchbox').fill('zzzz');
  await at('no results', button(page, 'Clear filters'));
  await page.getByRole('searchbox').fill('dumbbell basics');
  await tab(page, 'Routines').click();
  await at('routines', shownRows(page, 'routine-card'));
  await press(/^Dumbbell Basics:/);
  await at('routine', heading(page, 'Routine'));
  await press(/^1\. /);
  await at('exercise', button(page, 'Do it now'));
  await press('Back');
  await press('Make it fit');
  await at('make it fit', heading(page, 'Make it fit'));

  await press('Start');
  await at('player', button(page, 'Pause'));
  await sheet('stop signs', 'When to stop');
  await press('Quit');
  await at('quit', page.getByRole('alertdialog'));
  await page.keyboard.press('Escape');
  if (await button(page, 'Resume').isVisible()) await press('Resume');
  await press('Skip');
  await stop('rest');
  await page.clock.fastForward('15:00');
  await at('summary', heading(page, 'Workout complete'));
  await press('Save');
  await at('saved', page.getByText(/first workout/i));
  await press('See progress');
  await at('progress', button(page, /today, workout completed/));

  await tab(page, 'Community').click();
  await at('feed', rows(page, 'post'));
  await press('Write a post');
  await at('compose', button(page, 'Post'));
  await page.goto(`${server.url}/app/post/${post.id}`);
  await at('post', rows(page, 'comment'));
  await sheet('report', /^Report .*post/);
  await page.goto(`${server.url}/app/community/chat`);
  await send(page, 'Message', 'Good morning, all.');
  await at('chat', rows(page, 'message'));

  await tab(page, 'Profile').click();
  await at('profile', button(page, /^Display name/));
  await sheet('display name', /^Display name/);
  await sheet('preference', /^Equipment/);
  await page.context().setOffline(true);
  await tab(page, 'Community').click();
  await at('offline', page.getByText("You're offline").filter({ visible: true }));
}
