import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { staffRoutes } from './testing/routes';

const server = useServer();

test('each staff route admits its own role alone', async () => {
  const callers = {
    curator: await server.curator(),
    moderator: await server.moderator(),
    member: await server.member(),
    newcomer: await server.signIn(),
  };
  const routes = await staffRoutes(server);
  expect(new Set(routes.map(({ role }) => role))).toEqual(new Set(['curator', 'moderator']));

  for (const { method, path, role } of routes) {
    const url = path.replace('{id}', randomUUID());
    expect((await server.request(method, url)).status, `${method} ${path}`).toBe(401);
    for (const [name, caller] of Object.entries(callers)) {
      const { status } = await caller.request(method, url);
      expect(name === role ? [200, 400, 404] : [403], `${name}: ${method} ${path}`).toContain(status);
    }
  }
});
