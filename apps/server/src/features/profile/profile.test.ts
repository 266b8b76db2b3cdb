import { expect, test } from 'vitest';
import { DEFAULT_SITUATION } from '../../testing';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('onboarding creates the profile, with a name that is not taken from the address', async () => {
  const member = await server.signIn('pat.doe@example.test');
  expect((await member.get('/profile')).status).toBe(404);

  const { body } = await member.put('/profile', DEFAULT_SITUATION);
  expect(body).toMatchObject({ ...DEFAULT_SITUATION, id: member.id, role: 'member', has_password: false });
  expect(body.display_name).toMatch(/^Member \d{4}$/);
  expect((await member.get('/profile')).body).toEqual(body);
  const again = await server.post('/auth/verify', { email: member.email, code: '123456' });
  expect(again.body.profile_exists).toBe(true);
});

test('a first profile needs the whole situation, and a double tap makes one', async () => {
  const member = await server.signIn();
  const { status, body } = await member.put('/profile', { equipment: ['bands'], goals: ['balance'] });
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    session_minutes: 'Session minutes is required.',
    location: 'Location is required.',
  });

  const replies = await Promise.all([1, 2, 3].map(() => member.put('/profile', DEFAULT_SITUATION)));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
});

test('a change touches only the fields sent, and never the role or suspension', async () => {
  const member = await server.member({ branch: 'Navy', location: 'chair' });
  const changed = await member.put('/profile', {
    display_name: '  Sam  ',
    role: 'moderator',
    suspended: true,
  });
  expect(changed.body).toMatchObject({
    display_name: 'Sam',
    branch: 'Navy',
    location: 'chair',
    role: 'member',
    suspended: false,
  });
  expect((await member.put('/profile', {})).body).toEqual(changed.body);
  expect((await member.put('/profile', { branch: ' ' })).body.branch).toBeNull();
});

test.each([
  [{ display_name: 'A' }, 'display_name', 'Display name needs at least 2 characters.'],
  [{ display_name: 'A\0B' }, 'display_name', "Display name has a character that can't be saved."],
  [{ equipment: [] }, 'equipment', 'Choose at least one kind of equipment.'],
  [{ session_minutes: 7 }, 'session_minutes', 'Session minutes must be one of: 5, 10, 15, 20, 30, 45.'],
  [{ goals: ['speed'] }, 'goals.0', 'Goals must be one of: mobility, balance, strength, general_fitness.'],
  [{ notify_replies: 'yes' }, 'notify_replies', 'Notify replies must be true or false.'],
])('%j is refused in words that name the field', async (changes, field, message) => {
  const { status, body } = await (await server.member()).put('/profile', changes);
  expect(status).toBe(400);
  expect(body).toEqual({ code: 'invalid_input', message, fields: { [field]: message } });
});

test('the local staff accounts have profiles with their roles', async () => {
  expect((await (await server.curator()).get('/profile')).body.role).toBe('curator');
  expect((await (await server.moderator()).get('/profile')).body.role).toBe('moderator');
});
