import { tsImport } from 'tsx/esm/api';

/** The phone's tests talk to one real server, which holds the starter library. */
export default async function startServer() {
  const { createDatabase, spawnServer } = await tsImport(
    '../../server/src/testing/index.ts',
    import.meta.url,
  );
  const database = await createDatabase('pglite');
  const server = await spawnServer({ env: database.env });
  process.env.EXPO_PUBLIC_API_URL = server.url;
  globalThis.stopServer = () => server.stop().then(database.remove);
}
