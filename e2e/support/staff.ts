import type { Page } from '@playwright/test';
import { bodyOf, button, type Member, type TestServer } from '.';
import { accessFaults } from './access';

export const DESKTOP = { viewport: { width: 1360, height: 900 } };

/** Opens the staff area and signs in by code, as a person would. */
export async function signInToStaffArea(page: Page, { url }: { url: string }, email: string) {
  await page.goto(`${url}/admin/`);
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Sign-in code').fill('123 456');
  await button(page, 'Sign in').click();
}

export const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
export const rowWith = (page: Page, text: string) => page.getByRole('row').filter({ hasText: text });

export async function choose(page: Page, field: string, option: string) {
  await page.getByRole('combobox', { name: field }).click();
  await page.getByRole('option').filter({ hasText: option }).click();
  await page.getByRole('listbox').waitFor({ state: 'detached' });
}

/** Colours are wrong while something fades in, so axe waits for that to end. */
export async function settledFaults(page: Page) {
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  return accessFaults(page);
}

/** A new member's post, which another member has reported. */
export async function reportedPost(server: TestServer, name: string, body: string) {
  const author: Member = await server.member({ display_name: name });
  const post = bodyOf(await author.post('/posts', { body }));
  const reporter = await server.member();
  bodyOf(
    await reporter.post('/reports', { target_type: 'post', target_id: post.id, reason: 'Selling things' }),
  );
  return { author, reporter, post };
}
