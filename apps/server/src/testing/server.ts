import { buildApp } from '../app';
import type { Feature } from '../platform/http/feature';
import { createLog } from '../platform/log';
import { openPlatform } from '../platform/platform';
import { readSettings, type Environment, type Mode } from '../platform/settings';
import { seed } from '../seed';
import { visitor } from './client';
import { createDatabase, type DatabaseKind, type TestDatabase } from './databases';

export interface ServerOptions {
  /** A kind gives a fresh database that goes with the server. One of your own is left in place. */
  database?: DatabaseKind | TestDatabase;
  env?: Environment;
  mode?: Mode;
  /** The catalogue starts empty without it. */
  starterLibrary?: boolean;
  features?: Feature[];
  onLog?: (line: string) => void;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real app in this process, on a free port. */
export async function startServer({
  database,
  env,
  mode = 'local',
  starterLibrary = false,
  features,
  onLog,
}: ServerOptions = {}) {
  const used = typeof database === 'object' ? database : await createDatabase(database);
  const settings = readSettings(mode, { PORT: '0', LOG_LEVEL: 'error', ...used.env, ...env });
  let clockOffset = 0;
  const platform = await openPlatform(settings, {
    now: () => new Date(Date.now() + clockOffset),
    log: createLog(settings, { write: onLog ?? console.error }),
  });
  await seed(platform, { starterLibrary });
  const app = await buildApp(platform, features);
  const url = await app.listen({ host: '127.0.0.1', port: settings.PORT });

  return {
    ...visitor(url),
    app,
    platform,
    db: platform.db,
    database: used,
    /** These move `platform.now()`, which keeps running. */
    advanceClock: (ms: number) => void (clockOffset += ms),
    setClock: (time: string | Date) => void (clockOffset = new Date(time).getTime() - Date.now()),
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await platform.close();
      if (used !== database) await used.remove();
    },
  };
}
