import { describe, expect, test, vi } from 'vitest';
import { accounts, tokens } from '../../platform/database/schema';
import { createClient, createDatabase, newEmail, startServer } from '../../testing';
import { useServer } from '../../testing/use-server';

describe('the local stand-in', () => {
  const server = useServer();

  test('asking for a code gives no token, and answers alike for any address', async () => {
    const known = await server.post('/auth/code', { email: (await server.member()).email });
    const unknown = await server.post('/auth/code', { email: newEmail() });
    expect([known.status, unknown.status]).toEqual([202, 202]);
    expect(known.body).toEqual(unknown.body);
    expect(Object.keys(known.body)).toEqual(['message']);
  });

  test.each([' 123456', '123 456', '123-456'])('a pasted "%s" is accepted', async (code) => {
    const { status, body } = await server.post('/auth/verify', { email: newEmail(), code });
    expect([status, body.profile_exists]).toEqual([200, false]);
  });

  test('an address has one fixed token, whatever its case and outer spaces', async () => {
    const [first, second] = [
      await server.signIn('lee@example.test'),
      await server.signIn('  Lee@Example.TEST '),
    ];
    expect([second.id, second.token]).toEqual([first.id, first.token]);
    expect((await server.signIn()).token).not.toBe(first.token);
  });

  test('a wrong code is a 400, which never signs the app out', async () => {
    const { status, body } = await server.post('/auth/verify', { email: newEmail(), code: '654321' });
    expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'wrong_code', ['code']]);
  });

  test('signing out revokes the token', async () => {
    const member = await server.member();
    expect((await member.post('/auth/sign-out')).status).toBe(204);
    expect((await member.get('/profile')).status).toBe(401);
  });

  test('a password signs in exactly as typed, and only hashes are stored', async () => {
    const member = await server.member();
    const signIn = (password: string, email = member.email) =>
      server.post('/auth/password', { email, password });
    const before = await signIn(' café au lait ');
    expect((await member.put('/profile/password', { password: 'short' })).status).toBe(400);
    expect((await member.put('/profile/password', { password: ' café au lait ' })).status).toBe(204);

    expect((await signIn(' café au lait '.normalize('NFD'))).body).toMatchObject({
      user_id: member.id,
      profile_exists: true,
    });
    expect((await member.get('/profile')).body.has_password).toBe(true);
    for (const wrong of [before, await signIn('café au lait'), await signIn(' café au lait ', newEmail())]) {
      expect([wrong.status, wrong.body]).toEqual([400, before.body]);
    }
    const stored = JSON.stringify([
      await server.db.select().from(accounts),
      await server.db.select().from(tokens),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(member.token);
  });
});

test('--lan prints random codes, and accepts neither 123456 nor a fixed token', async ({
  onTestFinished,
}) => {
  const database = await createDatabase();
  onTestFinished(database.remove);
  const local = await startServer({ database });
  const { token, email } = await local.curator();
  await local.stop();

  const lan = await startServer({ database, mode: 'lan' });
  onTestFinished(lan.stop);
  expect((await createClient(lan.url, token).get('/profile')).status).toBe(401);

  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => print.mockRestore());
  await lan.post('/auth/code', { email });
  expect((await lan.post('/auth/verify', { email, code: '123456' })).status).toBe(400);
  const curator = await lan.signIn(email, print.mock.lastCall![0].match(/\d{6}/)[0]);
  expect((await curator.get('/profile')).body.role).toBe('curator');
});
