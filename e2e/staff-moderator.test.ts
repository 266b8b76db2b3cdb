import { bodyOf, button, expect, heading, test } from './support';
import { DESKTOP, link, reportedPost, rowWith, signInToStaffArea } from './support/staff';

test.use(DESKTOP);

test('a moderator reads the text as reported, then hides, dismisses or suspends in one step', async ({
  page,
  emptyServer: server,
}) => {
  const seller = await reportedPost(server, 'Seller', '<b>Buy</b> my pills');
  await seller.author.patch(`/posts/${seller.post.id}`, { body: 'Good morning' });
  await reportedPost(server, 'Grumbler', 'This is rubbish');
  await reportedPost(server, 'Walker', 'I walked a mile');
  const card = (name: string) => page.getByRole('region', { name: `Post by ${name}` });

  await signInToStaffArea(page, server, 'moderator@example.test');
  await expect(card('Seller').getByRole('blockquote')).toHaveText(['<b>Buy</b> my pills', 'Good morning']);
  for (const [name, decision] of [
    ['Seller', 'Hide and suspend author'],
    ['Grumbler', 'Hide'],
    ['Walker', 'Dismiss'],
  ] as const) {
    await card(name).getByRole('button', { name: decision, exact: true }).click();
    await expect(card(name)).toBeHidden();
  }
  await expect(page.getByText('There are no open reports.')).toBeVisible();
  expect(bodyOf(await seller.reporter.get('/posts')).items).toMatchObject([{ body: 'I walked a mile' }]);
  expect((await seller.author.post('/posts', { body: 'Again' })).body.code).toBe('suspended');

  await link(page, 'Members').click();
  await rowWith(page, 'Seller').getByRole('button', { name: 'Restore' }).click();
  await expect(rowWith(page, 'Seller')).toContainText('Active');
  await link(page, 'Posts').click();
  await rowWith(page, 'Grumbler').getByRole('button', { name: 'Unhide' }).click();
  await expect(rowWith(page, 'Grumbler')).toContainText('Visible');

  await link(page, 'Record').click();
  await expect(rowWith(page, 'moderator@example.test')).toHaveText([
    /Unhid a postGrumbler/,
    /Restored a memberSeller/,
    /Dismissed reports about a postWalker/,
    /Hid a postGrumbler/,
    /Suspended a memberSeller/,
    /Hid a postSeller/,
  ]);
});

test('hiding a chat message removes it from an open chat', async ({ page, emptyServer: server }) => {
  const chat = await (await server.member()).openSocket();
  const watching = await (await server.member()).openSocket();
  chat.send({ type: 'message', body: 'Something rude' });
  await expect.poll(() => watching.frames.at(-1)?.type).toBe('message');
  const { id } = watching.frames.at(-1).message;

  await signInToStaffArea(page, server, 'moderator@example.test');
  await link(page, 'Chat').click();
  await rowWith(page, 'Something rude').getByRole('button', { name: 'Hide' }).click();
  await expect.poll(() => watching.frames).toContainEqual({ type: 'hidden', id });
});

test('a long list grows by a page, and can be searched', async ({ page, emptyServer: server }) => {
  for (let number = 0; number < 52; number++) await server.member({ display_name: `Veteran ${number}` });
  await signInToStaffArea(page, server, 'moderator@example.test');
  await link(page, 'Members').click();
  await expect(rowWith(page, 'Veteran')).toHaveCount(50);
  await button(page, 'Show more').click();
  await expect(rowWith(page, 'Veteran')).toHaveCount(52);
  await expect(button(page, 'Show more')).toBeHidden();
  await page.getByLabel('Search').fill('veteran 51');
  await expect(rowWith(page, 'Veteran')).toHaveCount(1);
  await expect(heading(page, 'Members')).toBeVisible();
});

test('a double click decides one report, and not the next one too', async ({ page, emptyServer: server }) => {
  const first = await reportedPost(server, 'First', 'Something rude');
  await reportedPost(server, 'Second', 'I walked a mile');
  await signInToStaffArea(page, server, 'moderator@example.test');
  await button(page, 'Hide').first().click();
  await expect(button(page, 'Hide')).toHaveCount(1);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.reload();
  await expect(page.getByRole('region', { name: 'Post by Second' })).toBeVisible();
  expect(bodyOf(await first.reporter.get('/posts')).items).toMatchObject([{ body: 'I walked a mile' }]);
});
