import type { Page } from '@playwright/test';
import { loadStarterLibrary, STARTER_LIBRARY } from '../apps/server/src/features/starter-library/load';
import { button, expect, heading, test } from './support';
import {
  choose,
  DESKTOP,
  link,
  reportedPost,
  rowWith,
  settledFaults,
  signInToStaffArea,
} from './support/staff';

async function audit(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect.soft(await settledFaults(page), title).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme}, axe finds nothing`, () => {
    test.use({ ...DESKTOP, colorScheme });

    test("on the curator's screens", async ({ page, emptyServer: server }) => {
      // With only some of the routines, the coverage grid has holes to draw.
      const routines = STARTER_LIBRARY.routines.filter((_routine, index) => index % 4 === 0);
      await loadStarterLibrary(server.db, { visible: true }, { ...STARTER_LIBRARY, routines });
      await page.goto(`${server.url}/admin/`);
      await button(page, 'Use a password').click();
      await audit(page, 'Staff sign-in');
      await page.goto('about:blank');

      await signInToStaffArea(page, server, 'curator@example.test');
      await page.getByRole('checkbox', { name: 'Select this page' }).check();
      await audit(page, 'Exercises');
      await button(page, 'Withdraw').click();
      await audit(page, 'Hide 25 exercises from members?');
      await button(page, 'Cancel').click();

      const exercise = STARTER_LIBRARY.exercises[0]!.title;
      await page.getByLabel('Search').fill(exercise);
      await link(page, exercise).click();
      await audit(page, exercise);
      await link(page, 'Exercises').click();
      await link(page, 'New exercise').click();
      await button(page, 'Save').click();
      await expect(page.getByText('Choose a category.')).toBeVisible();
      await audit(page, 'New exercise');

      await link(page, 'Routines').click();
      await audit(page, 'Routines');
      await link(page, 'New routine').click();
      await audit(page, 'New routine');

      await link(page, 'Coverage').click();
      await choose(page, 'Goal', 'Balance');
      await audit(page, 'Coverage');
      await button(page, /^10 minutes, In a chair/).click();
      await audit(page, 'Home for 10 minutes, in a chair');
      const best = page.getByRole('dialog').getByRole('link').first();
      const routine = await best.innerText();
      await best.click();
      await expect(page.getByRole('combobox', { name: 'Exercise' }).first()).toHaveValue(/./);
      await audit(page, routine);
    });

    test("on the moderator's screens", async ({ page, emptyServer: server }) => {
      const { author, post } = await reportedPost(
        server,
        'Seller',
        'Buy my pills, and your knees will thank you.',
      );
      await author.patch(`/posts/${post.id}`, { body: 'Good morning, all.' });
      await author.post(`/posts/${post.id}/comments`, { body: 'Anyone?' });
      await reportedPost(server, 'W'.repeat(30), 'Unbroken'.repeat(60));
      (await author.openSocket()).send({ type: 'message', body: 'Hello' });

      await signInToStaffArea(page, server, 'moderator@example.test');
      await audit(page, 'Reports');
      for (const title of ['Posts', 'Comments', 'Chat', 'Members']) {
        await link(page, title).click();
        await expect(heading(page, title)).toBeVisible();
        await rowWith(page, 'Seller').getByRole('button').click();
        await expect(rowWith(page, 'Seller')).toContainText(/Hidden|Suspended/);
        await audit(page, title);
      }
      await link(page, 'Record').click();
      await audit(page, 'Record');
    });
  });
}
