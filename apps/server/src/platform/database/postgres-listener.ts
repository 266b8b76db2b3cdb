import pg from 'pg';
import type { Log } from '../log';
import type { Listener } from './connection';

const RETRY_MS = 500;
const PROBE_MS = 15_000;

/** Holds a LISTEN connection open through outages. Resolves, once listening, to the function that stops it. */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
  log: Log,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client({ ...config, query_timeout: PROBE_MS }));
    attempt.on('notification', ({ payload = '' }) => listener.onNotification(payload));
    attempt.on('error', () => void attempt.end());
    try {
      await attempt.connect();
      await attempt.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      void attempt.end();
      throw error;
    }
    // A connection that a firewall dropped looks just like a quiet one, until it is asked something.
    const probe = setInterval(() => attempt.query('SELECT 1').catch(() => attempt.end()), PROBE_MS);
    attempt.once('end', () => {
      clearInterval(probe);
      if (!stopped) log.warn('Lost the database connection for events; reconnecting');
      reconnectSoon();
    });
  }

  function reconnectSoon(): void {
    if (!stopped) retry = setTimeout(() => connect().then(listener.onReconnect, reconnectSoon), RETRY_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
