import { randomInt } from 'node:crypto';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { accounts, signInCodes } from '../../platform/database/schema';
import { DEFAULT_SITUATION, newEmail, startMailbox } from '../../testing';
import { useServer } from '../../testing/use-server';
import { forgetExpiredCodes } from './codes';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal<typeof import('node:crypto')>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const MINUTE = 60_000;
const log: string[] = [];
const mailbox = await startMailbox();
const server = useServer({
  mode: 'production',
  env: { SMTP_URL: mailbox.url, LOG_LEVEL: 'info' },
  onLog: (line) => log.push(line),
});
afterAll(mailbox.stop);
// So that no test inherits the counts of this network address.
beforeEach(() => server.advanceClock(61 * MINUTE));

async function askForCode(email: string) {
  expect((await server.post('/auth/code', { email })).status).toBe(202);
  return mailbox.codeFor(email);
}
const verify = async (email: string, code: string) =>
  (await server.post('/auth/verify', { email, code })).status;
const signIn = async (email: string) => server.signIn(email, await askForCode(email));
const times = <Result>(count: number, act: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, act));
const NEVER_SENT = '123456';

test('there are no staff accounts to begin with, and 123456 never works', async () => {
  expect(await server.db.$count(accounts)).toBe(0);
  const email = 'curator@example.test';
  expect(await verify(email, '123456')).toBe(400);
  vi.mocked(randomInt).mockReturnValueOnce(123456 as never);
  await askForCode(email);
  expect(await verify(email, '123456')).toBe(400);
});

test('a mailed code works once and for its own address, even in a race', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  expect(mailbox.messages.at(-1)!.to).toEqual([email]);
  expect(await verify(newEmail(), code)).toBe(400);
  expect((await times(3, () => verify(email, code))).sort()).toEqual([200, 400, 400]);
});

test('the code 012345 keeps its zero', async () => {
  const email = newEmail();
  vi.mocked(randomInt).mockReturnValueOnce(12345 as never);
  expect(await askForCode(email)).toBe('012345');
  expect(await verify(email, '012345')).toBe(200);
});

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes a code gives %i', async (minutes, status) => {
  const email = newEmail();
  const code = await askForCode(email);
  server.advanceClock(minutes * MINUTE);
  expect(await verify(email, code)).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries a code gives %i', async (tries, status) => {
  const email = newEmail();
  const code = await askForCode(email);
  await times(tries, () => verify(email, NEVER_SENT));
  expect(await verify(email, code)).toBe(status);
});

test('an address gets ten failures an hour, however fast they come and whatever codes it asks for', async () => {
  const email = newEmail();
  await askForCode(email);
  await times(3, () => server.post('/auth/password', { email, password: 'a guess' }));
  const statuses = await times(20, () => verify(email, NEVER_SENT));
  expect(statuses.filter((status) => status === 400)).toHaveLength(7);

  server.advanceClock(30 * MINUTE);
  const refused = await server.post('/auth/verify', { email, code: await askForCode(email) });
  expect([refused.status, refused.body.message]).toEqual([
    429,
    'Too many wrong tries. Try again in 30 minutes.',
  ]);
  server.advanceClock(30 * MINUTE);
  expect(await verify(email, await askForCode(email))).toBe(200);
});

test('an address is sent ten codes an hour', async () => {
  const email = newEmail();
  const replies = await times(12, () => server.post('/auth/code', { email }));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  expect(mailbox.messages.filter(({ to }) => to.includes(email))).toHaveLength(10);
});

test('a network gets a hundred failures an hour, over all addresses', async () => {
  const guessFrom = async (network: string) =>
    (
      await server.request(
        'POST',
        '/auth/verify',
        { email: newEmail(), code: NEVER_SENT },
        { 'x-forwarded-for': network },
      )
    ).status;
  expect(new Set(await times(100, () => guessFrom('192.0.2.1')))).toEqual(new Set([400]));
  expect(await guessFrom('192.0.2.1')).toBe(429);
  expect(await guessFrom('198.51.100.7, 192.0.2.1')).toBe(429);
  expect(await guessFrom('192.0.2.2')).toBe(400);
});

test('a code that cannot be mailed is reported', async () => {
  const { status, body } = await server.post('/auth/code', { email: 'pat@refused.test' });
  expect([status, body.code]).toEqual([503, 'mail_failed']);
});

test('each device has its own token, and replacing a password signs out the others', async () => {
  const email = newEmail();
  const [phone, tablet, laptop] = [await signIn(email), await signIn(email), await signIn(email)];
  const statuses = () =>
    Promise.all([phone, tablet, laptop].map(async (device) => (await device.get('/profile')).status));
  expect(Buffer.from(phone.token, 'base64url')).toHaveLength(32);
  await phone.put('/profile', DEFAULT_SITUATION);
  await laptop.post('/auth/sign-out');
  await phone.put('/profile/password', { password: 'first password' });
  expect(await statuses()).toEqual([200, 200, 401]);
  await phone.put('/profile/password', { password: 'second password' });
  expect(await statuses()).toEqual([200, 401, 401]);
});

test("the log has no token, code, address or member's text, even when a query fails", async () => {
  log.length = 0;
  const email = 'private.person@example.test';
  const member = await signIn(email);
  await member.put('/profile', { ...DEFAULT_SITUATION, display_name: 'Private Name' });
  await member.put('/profile/password', { password: 'private password' });
  await member.get('/exercises?q=private');
  await member.get('/private/page');
  await server.post('/auth/code', { email: 'private@refused.test' });
  await server.db.execute(`ALTER TABLE profiles ADD CONSTRAINT fails CHECK (branch <> 'Private Branch')`);
  expect((await member.put('/profile', { branch: 'Private Branch' })).status).toBe(500);

  const written = log.join('');
  expect(written).toContain('"route":"/auth/verify"');
  expect(written).toContain('"code":"23514"');
  expect(written).not.toMatch(/private[ .@]|[=/]private(\/page|")/i);
  expect(written).not.toContain(member.token);
  expect(written).not.toMatch(new RegExp(`[" ]${mailbox.codeFor(email)}\\b`));
});

test('expired codes are forgotten', async () => {
  await askForCode(newEmail());
  await forgetExpiredCodes(server.platform);
  expect(await server.db.$count(signInCodes)).toBe(1);
});
