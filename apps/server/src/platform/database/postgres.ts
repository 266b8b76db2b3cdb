import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { PATHS } from '../../paths';
import { StartError } from '../errors';
import type { Log } from '../log';
import type { Connection, Database } from './connection';
import { keepListening } from './postgres-listener';

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error) => {
    throw new StartError(`Can't connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: PATHS.migrations });
  } finally {
    await client.end();
  }
}

export async function connectPostgres(url: string, log: Log): Promise<Connection> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(config);

  const pool = new pg.Pool(config);
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // A client in use reports a lost connection to its query too. Unheard, this event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = drizzle(pool);
  // Drizzle's own never returns the client to the pool when BEGIN fails, so outages would drain the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, options);
    } finally {
      client.release();
    }
  };

  const stops: (() => Promise<void>)[] = [];
  return {
    db: db as unknown as Database,
    async listen(channel, listener) {
      stops.push(await keepListening(config, channel, listener, log));
    },
    async close() {
      await Promise.all(stops.map((stop) => stop()));
      await pool.end();
    },
  };
}
