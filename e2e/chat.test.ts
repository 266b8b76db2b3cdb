import type { Browser, Page, WebSocketRoute } from '@playwright/test';
import { chatMessages } from '../apps/server/src/platform/database/schema';
import {
  bodyOf,
  button,
  createDatabase,
  expect,
  HAS_POSTGRES,
  openApp,
  spawnServer,
  tab,
  test,
  type Member,
  type TestServer,
} from './support';
import { accessFaults } from './support/access';
import { field, rows, send } from './support/community';

const SHOWN_WITHIN = { timeout: 2000 };

async function openChat(page: Page, member: Member) {
  await openApp(page, member, '/community/chat');
  await expect(page.getByText('No messages yet').or(rows(page, 'message').first())).toBeVisible();
}

async function say(page: Page, text: string) {
  await send(page, 'Message', text);
  await expect(field(page, 'Message')).toBeEmpty();
}

/** Straight into the history, with no event. */
const addMessages = ({ db }: TestServer, author: Member, bodies: string[]) =>
  db.insert(chatMessages).values(bodies.map((body) => ({ author_id: author.id, body })));

async function talk(browser: Browser, page: Page, ana: Member, ben: Member) {
  const other = await browser.newPage();
  await Promise.all([openChat(page, ana), openChat(other, ben)]);
  await say(other, 'Anyone here?');
  await expect(rows(page, 'message', 'Anyone here?')).toBeVisible();

  await say(page, 'Good morning');
  await expect(rows(other, 'message', 'Good morning')).toContainText('Ana', SHOWN_WITHIN);
  await expect(rows(page, 'message')).toHaveCount(2);
  await other.close();
}

test('Acceptance check 9: a message appears on another device within 2 seconds', async ({
  browser,
  page,
  emptyServer,
}) => {
  await talk(browser, page, await emptyServer.member({ display_name: 'Ana' }), await emptyServer.member());
  expect(await accessFaults(page)).toEqual([]);
});

test('Acceptance check 9: so it does across two server processes on Postgres', async ({ browser, page }) => {
  test.skip(!HAS_POSTGRES, 'Postgres is not installed');
  const database = await createDatabase('postgres');
  const start = () => spawnServer({ env: database.env, built: true });
  const [first, second] = [await start(), await start()];
  try {
    await talk(browser, page, await first.member({ display_name: 'Ana' }), await second.member());
  } finally {
    await Promise.all([first.stop(), second.stop()]);
    await database.remove();
  }
});

test('after a drop it reconnects and catches up, with no gap and no double', async ({
  page,
  emptyServer,
}) => {
  const [ana, ben] = [await emptyServer.member(), await emptyServer.member()];
  await addMessages(emptyServer, ben, ['Rude']);
  let reachable = true;
  let line: WebSocketRoute;
  await page.routeWebSocket('**/chat', (socket) =>
    reachable ? (line = socket).connectToServer() : socket.close(),
  );
  await openChat(page, ana);
  await say(page, 'Before');

  reachable = false;
  await line!.close();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await addMessages(emptyServer, ben, ['Meanwhile']);
  const rude = bodyOf(await ana.get('/chat')).items.at(-1);
  bodyOf(await (await emptyServer.moderator()).patch(`/staff/messages/${rude.id}`, { hidden: true }));
  reachable = true;

  await expect(page.getByText('Reconnecting…')).toBeHidden({ timeout: 30_000 });
  await say(page, 'After');
  for (const text of ['Before', 'Meanwhile', 'After'])
    await expect(rows(page, 'message', text)).toHaveCount(1);
  await expect(rows(page, 'message', 'Rude')).toHaveCount(0);
});

test('it opens at the newest message, and older ones load on scroll without losing the place', async ({
  page,
  emptyServer,
}) => {
  const member = await emptyServer.member();
  await addMessages(
    emptyServer,
    member,
    Array.from({ length: 120 }, (_, index) => `Line ${index + 1}.`),
  );
  let letOlderThrough = () => {};
  const held = new Promise<void>((resolve) => (letOlderThrough = resolve));
  await page.context().route('**/chat?cursor=*', (route) => held.then(() => route.continue()));
  await openChat(page, member);
  const line = (number: number) => rows(page, 'message', `Line ${number}.`);
  const scrollUpTo = (target: ReturnType<typeof line>) =>
    expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000 });

  await expect(line(120)).toBeInViewport();
  await line(120).hover();
  await scrollUpTo(button(page, 'Show older messages'));
  letOlderThrough();
  await expect(line(70)).toBeAttached();
  await expect(line(71)).toBeInViewport();

  await scrollUpTo(line(1));
  await say(page, 'Back to the present');
  await expect(rows(page, 'message', 'Back to the present')).toBeInViewport();
});

test('the limit, a report, hiding, going offline and a sign-out elsewhere each show', async ({
  page,
  context,
  emptyServer,
}) => {
  const [ana, ben] = [await emptyServer.member(), await emptyServer.member({ display_name: 'Ben' })];
  await addMessages(emptyServer, ben, ['Rude']);
  const [rude] = bodyOf(await ana.get('/chat')).items;
  await openChat(page, ana);

  await button(page, "Report Ben's message").click();
  await field(page, 'Reason').fill('Unkind');
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  bodyOf(await (await emptyServer.moderator()).patch(`/staff/messages/${rude.id}`, { hidden: true }));
  await expect(rows(page, 'message')).toHaveCount(0);

  // Sent a minute ahead, so that they still count however slowly the test runs.
  emptyServer.advanceClock(60_000);
  const tablet = await ana.openSocket();
  for (const body of 'abcde') tablet.send({ type: 'message', body });
  await expect(rows(page, 'message')).toHaveCount(5);
  emptyServer.advanceClock(-60_000);
  await send(page, 'Message', 'One too many');
  await expect(page.getByRole('alert')).toContainText('You can send 5 messages in 10 seconds.');

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await context.setOffline(false);
  await tab(page, 'Feed').click();
  await tab(page, 'Chat').click();
  await expect(field(page, 'Message')).toHaveValue('One too many');
  emptyServer.advanceClock(120_000);
  await button(page, 'Send').click();
  await expect(rows(page, 'message', 'One too many')).toBeInViewport();

  await ana.post('/auth/sign-out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('drafts'))).toBe('{"state":{},"version":1}');
});
