import { bodyOf, button, expect, heading, openApp, tab, test } from './support';
import { accessFaults } from './support/access';
import { commentOn, field, postBy, rows, send } from './support/community';
import {
  addNineMinuteRoutine,
  finishNineMinutes,
  installClock,
  logSession,
  sessionsOf,
} from './support/workouts';

test('Acceptance check 6: a third day in a row posts one "3-day streak", and a second workout that day adds none', async ({
  page,
  emptyServer,
}) => {
  await installClock(page);
  await addNineMinuteRoutine(emptyServer);
  const member = await emptyServer.member({ display_name: 'Ana' });
  for (const daysAgo of [2, 1]) await logSession(member, daysAgo);
  await openApp(page, member);

  for (const sessions of [3, 4]) {
    await tab(page, 'Home').click();
    await finishNineMinutes(page);
    await button(page, 'Save').click();
    await button(page, 'Done').click();
    await expect.poll(() => sessionsOf(member)).toHaveLength(sessions);
    const feedRead = page.waitForResponse('**/posts?*');
    await tab(page, 'Community').click();
    await feedRead;
    await expect(rows(page, 'post')).toHaveText([/Ana.*3-day streak/, /First workout/]);
  }
  expect(bodyOf(await member.get('/posts')).items).toHaveLength(2);
  await expect(button(page, 'New milestone: 3-day streak.')).toBeVisible();
});

test("Acceptance check 10: liking another member's post adds 1, and tapping again takes it back", async ({
  page,
  server,
}) => {
  const author = await server.member();
  const { id } = await postBy(author, 'Walked to the harbor');
  const likesOnServer = async () => bodyOf(await author.get(`/posts/${id}`)).like_count;
  await openApp(page, await server.member(), '/community');
  const post = rows(page, 'post', 'Walked to the harbor');

  await post.getByRole('button', { name: 'Like, 0 likes' }).click();
  await expect.poll(likesOnServer).toBe(1);
  await post.getByRole('button', { name: 'Unlike, 1 like' }).click();
  await expect.poll(likesOnServer).toBe(0);
  await expect(post.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('Acceptance check 11: a comment that a moderator hides is gone for others, and the count drops', async ({
  page,
  server,
}) => {
  const [author, rude] = [await server.member(), await server.member({ display_name: 'Rex' })];
  const post = await postBy(author, 'Ten minutes in the chair');
  await commentOn(post, author, 'Tomorrow, twelve');
  const comment = await commentOn(post, rude, 'Is that all?');
  await openApp(page, await server.member(), '/community');
  await rows(page, 'post', 'Ten minutes').getByRole('button', { name: '2 comments' }).click();

  await button(page, "Report Rex's comment").click();
  await field(page, 'Reason').fill('Unkind');
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report has gone to the moderators.')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  const moderator = await server.moderator();
  expect(JSON.stringify(bodyOf(await moderator.get('/staff/reports')))).toContain(comment.id);
  bodyOf(await moderator.patch(`/staff/comments/${comment.id}`, { hidden: true }));
  await rows(page, 'post', 'Ten minutes').getByRole('button', { name: 'comment' }).click();
  await expect(rows(page, 'comment')).toHaveText([/Tomorrow, twelve/]);
  await expect(rows(page, 'post')).toContainText('1 comment');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  await expect(rows(page, 'post', 'Ten minutes')).toContainText('1 comment');

  await openApp(page, rude, `/post/${post.id}`);
  await expect(rows(page, 'comment', 'Is that all?')).toContainText('Hidden by a moderator');
});

test('a member writes, edits and deletes a post and a comment', async ({ page, emptyServer }) => {
  await openApp(page, await emptyServer.member(), '/community');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await button(page, 'Write a post').click();
  await field(page, 'Your post').fill('  ');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText("Post can't be empty.");
  await field(page, 'Your post').fill('💪'.repeat(1002));
  await expect(page.getByText('2 characters too many')).toBeVisible();
  await field(page, 'Your post').fill('');
  await field(page, 'Your post').pressSequentially('<b>Hello</b> all');
  await button(page, 'Post').click();

  await rows(page, 'post', '<b>Hello</b> all').getByRole('button', { name: '0 comments' }).click();
  await send(page, 'Comment', 'First');
  await expect(rows(page, 'post')).toContainText('1 comment');
  await expect(field(page, 'Comment')).toBeEmpty();

  for (const kind of ['comment', 'post'] as const) {
    await button(page, `Edit or delete your ${kind}`).last().click();
    await button(page, 'Edit').click();
    await expect(field(page, `Your ${kind}`)).not.toBeEmpty();
    await field(page, `Your ${kind}`).fill('Second thoughts');
    await button(page, 'Save').click();
    await expect(rows(page, kind)).toContainText(/Edited.*Second thoughts/);

    await button(page, `Edit or delete your ${kind}`).last().click();
    await button(page, 'Delete').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(rows(page, kind)).toHaveCount(0);
  }
  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a draft outlasts Back, a reload, going offline and a lost reply, and is posted once', async ({
  page,
  context,
  emptyServer,
}) => {
  const member = await emptyServer.member();
  await openApp(page, member, '/community');
  await button(page, 'Write a post').click();
  await field(page, 'Your post').fill('A long story');
  await button(page, 'Back').click();
  await button(page, 'Keep writing').click();
  await page.goBack();
  await page.reload();

  await expect(page.getByText('No posts yet')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Write a post').click();
  await expect(field(page, 'Your post')).toHaveValue('A long story');

  await context.route('**/posts', (route) => route.fetch().then(() => route.fulfill({ status: 502 })), {
    times: 1,
  });
  await button(page, 'Post').click();
  await button(page, 'Try again').click();
  await expect(rows(page, 'post')).toHaveText([/A long story/]);
  expect(bodyOf(await member.get('/posts')).items).toHaveLength(1);
});

test('a suspended member is told why beside what they tried, and keeps their words', async ({
  page,
  server,
}) => {
  const member = await server.member();
  const post = await postBy(member, 'Before the suspension');
  await openApp(page, member, `/post/${post.id}`);
  bodyOf(await (await server.moderator()).patch(`/staff/members/${member.id}`, { suspended: true }));

  await send(page, 'Comment', 'Let me in');
  await button(page, 'Like, 0 likes').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Your account is suspended/,
    /Your account is suspended/,
  ]);
  await expect(button(page, 'Like, 0 likes')).toBeVisible();
  await expect(field(page, 'Comment')).toHaveValue('Let me in');

  await member.delete(`/posts/${post.id}`);
  await page.reload();
  await expect(page.getByText('This post is no longer here')).toBeVisible();
});

test('older posts load on scroll', async ({ page, emptyServer }) => {
  const member = await emptyServer.member();
  for (let number = 1; number <= 35; number++) await postBy(member, `Day ${number}.`);
  await openApp(page, member, '/community');
  await rows(page, 'post', 'Day 35.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows(page, 'post', 'Day 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a reply gives a notice that waits out the Player, and opens the post', async ({
  page,
  emptyServer,
}) => {
  await installClock(page);
  await addNineMinuteRoutine(emptyServer);
  const [ana, ben] = [await emptyServer.member(), await emptyServer.member({ display_name: 'Ben' })];
  const post = await postBy(ana, 'Off to stretch');
  await openApp(page, ana);
  await button(page, 'Start Nine Minutes').click();
  await expect(button(page, 'Pause')).toBeVisible();

  await commentOn(post, ben, 'Enjoy it');
  const polled = page.waitForResponse('**/notices');
  await page.clock.fastForward(30_000);
  expect((await (await polled).json()).items).toHaveLength(1);
  await button(page, 'Quit').click();
  await expect(page.getByText('New reply')).toHaveCount(0);
  await page.getByRole('alertdialog').getByRole('button').first().click();

  await button(page, 'New reply from Ben.').click();
  await expect(heading(page, 'Post')).toBeVisible();
  await expect(rows(page, 'comment')).toHaveText([/Enjoy it/]);
  await expect.poll(async () => bodyOf(await ana.get('/notices')).items).toEqual([]);
});
