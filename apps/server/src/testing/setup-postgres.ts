import { POSTGRES_BIN, startPostgresCluster } from './postgres-cluster';

export default async function setup() {
  if (process.env.TEST_DATABASE_URL || !POSTGRES_BIN) return undefined;
  const cluster = await startPostgresCluster();
  // The workers start after this, and inherit it.
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.remove;
}
