import { afterAll, beforeAll } from 'vitest';
import { HAS_POSTGRES, onPostgres } from './databases';
import { startServer, type ServerOptions, type TestServer } from './server';

/** One server for a vitest file or suite: `const server = useServer()`. It is ready inside tests and later hooks. */
export function useServer(options: ServerOptions | (() => ServerOptions) = {}) {
  const server = {} as TestServer;
  if (onPostgres && !HAS_POSTGRES) return server;
  beforeAll(async () => {
    Object.assign(server, await startServer(typeof options === 'function' ? options() : options));
  });
  afterAll(() => server.stop?.());
  return server;
}
