import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  newEmail,
  onPostgres,
  runCommand,
  startMailbox,
  UNUSED_SMTP_URL,
  type ProcessOptions,
} from './testing';
import { ownDatabase, ownProcess } from './testing/own-resources';

const refusalOf = async (options: ProcessOptions) => {
  const { code, output } = await runCommand(options).exited;
  expect(code).toBe(1);
  expect(output).not.toContain('    at ');
  return output;
};

describe('local mode', { timeout: 120_000 }, () => {
  test('a stop lets the request under way finish, and the next start has its data', async () => {
    const env = await ownDatabase();
    const first = await ownProcess({ env });
    const { token, email } = await first.member();

    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slow = request(`${first.url}/profile`, { method: 'PUT', headers });
    await once(slow, 'continue');
    const stopped = first.stop('SIGTERM');
    await expect
      .poll(
        () =>
          first.get('/health').then(
            ({ status }) => status,
            () => 503,
          ),
        { timeout: 8000 },
      )
      .toBe(503);
    const [response] = await once(slow.end('{"branch":"Navy"}'), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect((await stopped).code).toBe(0);

    const member = await (await ownProcess({ env })).signIn(email);
    expect((await member.get('/profile')).body.branch).toBe('Navy');
  });

  if (!onPostgres) {
    test('a second process on one data directory is refused, until the first is gone', async () => {
      const env = await ownDatabase();
      const first = await ownProcess({ env });
      const { email } = await first.member({ branch: 'Army' });
      expect(await refusalOf({ env })).toContain(`Another process is using ${env.DATA_DIR}.`);

      await first.stop('SIGKILL');
      const member = await (await ownProcess({ env })).signIn(email);
      expect((await member.get('/profile')).body.branch).toBe('Army');
    });

    test.each([
      [['start'], {}, 'Usage:'],
      [['serve'], {}, 'DATABASE_URL must be set in production.\nSMTP_URL must be set in production.'],
      [['staff', 'pat@example.test', 'admin'], {}, 'ROLE must be one of member, curator, moderator.'],
      [[], { DATA_DIR: import.meta.filename }, `DATA_DIR (${import.meta.filename}) can't be made`],
      [[], { PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
    ])('%j with %j says what is wrong', async (args, env, message) => {
      expect(await refusalOf({ args, env })).toContain(message);
    });
  }
});

if (onPostgres) {
  describe('production', { timeout: 120_000 }, () => {
    test('servers start together on a new database, and staff sign in with a mailed code', async () => {
      const mailbox = await startMailbox();
      onTestFinished(mailbox.stop);
      const env = { ...(await ownDatabase()), SMTP_URL: mailbox.url };
      const email = newEmail();
      const [one, two, appointed] = await Promise.all([
        ownProcess({ env, args: ['serve'] }),
        ownProcess({ env, args: ['serve'] }),
        runCommand({ env, args: ['staff', email.toUpperCase(), 'curator'] }).exited,
      ]);
      expect(appointed).toEqual({ code: 0, output: `${email} is now a curator.\n` });

      await one.post('/auth/code', { email });
      const curator = await two.signIn(email, mailbox.codeFor(email));
      expect((await curator.get('/profile')).body.role).toBe('curator');
      expect((await curator.get('/catalogue')).body).toEqual({ exercises: [], routines: [] });

      expect(await refusalOf({ env })).toContain("made in production mode, so local mode can't use it");
    });

    test('a local database is refused, and so is a port in use', async () => {
      const env = { ...(await ownDatabase()), SMTP_URL: UNUSED_SMTP_URL };
      const PORT = new URL((await ownProcess({ env })).url).port;
      expect(await refusalOf({ env: { ...env, PORT } })).toContain(`Port ${PORT} is in use.`);
      for (const args of [['serve'], ['staff', newEmail(), 'moderator']]) {
        expect(await refusalOf({ env, args })).toContain(
          "made in local mode, so production mode can't use it",
        );
      }
    });
  });
}
