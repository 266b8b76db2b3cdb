import { onTestFinished } from 'vitest';
import { createDatabase } from './databases';
import { startPostgresCluster } from './postgres-cluster';
import { spawnServer, type ProcessOptions } from './processes';

// Each of these is cleared away when the test that asked for it ends.

export async function ownDatabase(...args: Parameters<typeof createDatabase>) {
  const database = await createDatabase(...args);
  onTestFinished(database.remove);
  return database.env;
}

export async function ownCluster() {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.remove);
  return cluster;
}

export async function ownProcess(options: ProcessOptions) {
  const server = await spawnServer(options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
