import type { Page } from '@playwright/test';
import { button } from '.';
import { shownRows } from './lists';

export { commentOn, postBy } from '../../apps/server/src/features/community/testing/writing';

/** The posts, comments or messages with that text, on the page that is showing. */
export const rows = (page: Page, kind: 'post' | 'comment' | 'message', hasText?: string | RegExp) =>
  shownRows(page, kind).filter({ hasText });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function send(page: Page, name: 'Comment' | 'Message', text: string) {
  await field(page, name).fill(text);
  await button(page, 'Send').click();
}
