import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { buildApp } from '../app';
import { FEATURES } from '../features';
import { profiles } from '../platform/database/schema';
import type { Feature } from '../platform/http/feature';
import { bodyOf, createClient, insertMember, newSession, type Client } from '../testing';
import { localScene } from '../testing/local-scene';
import { requestLine, ROUTE_TABLE, type Actor, type Scene } from '../testing/route-table';
import { useServer } from '../testing/use-server';

const server = useServer({ starterLibrary: true });

const ACTORS: Record<Actor, (scene: Scene) => Promise<Client>> = {
  stranger: async () => createClient(server.url, 'a-token-that-nobody-has'),
  newcomer: () => insertMember(server, null),
  otherMember: () => insertMember(server),
  curator: () => insertMember(server, { role: 'curator' }),
  moderator: () => insertMember(server, { role: 'moderator' }),
  suspendedCurator: () => insertMember(server, { role: 'curator', suspended: true }),
  suspendedModerator: () => insertMember(server, { role: 'moderator', suspended: true }),
  owner: async ({ owner }) => owner,
  async suspendedOwner({ owner }) {
    await server.db.update(profiles).set({ suspended: true }).where(eq(profiles.id, owner.id));
    return owner;
  },
};

test('the table has every route', async () => {
  const routes: string[] = [];
  const recordRoutes: Feature = async (app) => {
    app.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
    for (const feature of FEATURES) await app.register(feature, { ...server.platform });
  };
  await (await buildApp(server.platform, [recordRoutes])).close();
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.filter((route) => !route.startsWith('HEAD')).sort());
});

test.each(Object.entries(ROUTE_TABLE))(
  '%s lets in only those it should',
  async (route, { refuses, example, alsoAdmitted }) => {
    const scene = await localScene(server);
    const outcomes: Record<string, number | 'admitted'> = {};

    for (const [name, cast] of Object.entries(ACTORS)) {
      // The owner before may have signed out or deleted their account.
      if (name === 'suspendedOwner') scene.owner = await insertMember(server);
      const request = (await example?.(scene)) ?? {};
      const { method, url } = requestLine(route, request);
      const { status } = await (await cast(scene)).request(method, url, request.body);
      outcomes[name] = status < 400 || alsoAdmitted?.includes(status) ? 'admitted' : status;
    }
    const admitAll = Object.fromEntries(Object.keys(ACTORS).map((name) => [name, 'admitted']));
    expect(outcomes).toEqual({ ...admitAll, ...refuses });
  },
);

test('the chat socket opens for members alone', async () => {
  await expect(server.openSocket()).rejects.toThrow('401');
  await expect(createClient(server.url, 'wrong').openSocket()).rejects.toThrow('401');
  await expect((await insertMember(server, null)).openSocket()).rejects.toThrow('403');
  const { socket } = await (await insertMember(server, { suspended: true })).openSocket();
  expect(socket.protocol).toBe('bearer');
  socket.close();
});

test("no list shows another member's address or private things", async () => {
  const scene = await localScene(server);
  const { owner, exercise } = scene;
  const PRIVATE = 'kept-private';
  bodyOf(await owner.put('/profile', { branch: PRIVATE }));
  bodyOf(await owner.post('/sessions', { ...newSession(), title: PRIVATE }));
  bodyOf(
    await owner.post('/routines', { title: PRIVATE, items: [{ exercise_id: exercise.id, rest_sec: 0 }] }),
  );
  bodyOf(await owner.post('/coach', { message: PRIVATE }));
  bodyOf(await owner.put('/push-token', { token: PRIVATE }));

  for (const reader of [
    await insertMember(server),
    scene.curator,
    await insertMember(server, { role: 'moderator' }),
  ]) {
    for (const route of Object.keys(ROUTE_TABLE).filter((route) => /^GET [^:*]+$/.test(route))) {
      const { body } = await reader.get(requestLine(route, { query: { limit: '200' } }).url);
      expect(JSON.stringify(body).match(new RegExp(`${PRIVATE}|${owner.email}`)), route).toBeNull();
    }
  }
});
