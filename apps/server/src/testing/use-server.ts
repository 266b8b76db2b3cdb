import { afterAll, beforeAll } from 'vitest';
import { HAS_POSTGRES } from './databases';
import { startServer, type ServerOptions, type TestServer } from './server';

/** One server for a vitest file or suite: `const server = useServer()`. It is ready inside tests and later hooks. */
export function useServer(options: ServerOptions | (() => ServerOptions) = {}) {
  const server = {} as TestServer;
  // Without Postgres its tests are skipped, but their files' own beforeAll hooks still run and need a server.
  const database = HAS_POSTGRES ? undefined : 'pglite';
  beforeAll(async () => {
    Object.assign(
      server,
      await startServer({ database, ...(typeof options === 'function' ? options() : options) }),
    );
  });
  afterAll(() => server.stop?.());
  return server;
}
