import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { forgetExpiredCodes, STAND_IN_CODE } from '../features/auth/codes';
import { StartError } from '../platform/errors';
import { openPlatform, type Platform } from '../platform/platform';
import { readSettings, requireSettings, type Mode, type Settings } from '../platform/settings';
import { LOCAL_STAFF, seed } from '../seed';

const TIDY_EVERY_MS = 10 * 60_000;
// A browser holds connections open, and no one should wait long for Ctrl-C.
const STOP_GRACE_MS = { local: 3000, lan: 3000, production: 10_000 };

async function listen(app: FastifyInstance, { mode, HOST, PORT }: Settings): Promise<number> {
  const host = { local: '127.0.0.1', lan: '0.0.0.0', production: HOST }[mode];
  await app.listen({ host, port: PORT }).catch((error) => {
    throw new StartError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Can't listen on HOST ${host} and PORT ${PORT}: ${error.code}`,
    );
  });
  return (app.server.address() as AddressInfo).port;
}

function welcome(mode: Mode, port: number): string {
  const phoneLines = Object.values(networkInterfaces())
    .flat()
    .filter((network) => mode === 'lan' && network?.family === 'IPv4' && !network.internal)
    .map((network) => `  On a phone  http://${network?.address}:${port}/app/`);
  return [
    '\nVeteran Fitness is running. Press Ctrl-C to stop it.\n',
    `  Open        http://127.0.0.1:${port}/app/`,
    ...phoneLines,
    `  Staff area  http://127.0.0.1:${port}/admin/ (${Object.values(LOCAL_STAFF).join(' or ')})\n`,
    mode === 'lan'
      ? 'Sign in with any e-mail address. Its code will appear here.'
      : `Sign in with any e-mail address and the code ${STAND_IN_CODE}.`,
  ].join('\n');
}

async function tidy(platform: Platform): Promise<void> {
  await platform.limiter.forgetExpired();
  await forgetExpiredCodes(platform);
  await platform.media.removeAbandoned();
}

function stopRequested(): Promise<void> {
  // Kept on, since npm passes a second Ctrl-C to the process that the terminal already signalled.
  return new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );
}

async function drain(app: FastifyInstance, mode: Mode): Promise<void> {
  // Node would keep a connection alive after its last reply.
  setInterval(() => app.server.closeIdleConnections(), 100);
  await Promise.race([app.close(), sleep(STOP_GRACE_MS[mode])]);
}

/** Runs the server until a signal, then finishes the requests under way and closes the database. */
export async function serve(mode: Mode): Promise<void> {
  const settings = readSettings(mode, process.env);
  if (mode === 'production') requireSettings(settings, ['DATABASE_URL', 'SMTP_URL']);
  else console.log('Opening the database…');

  const platform = await openPlatform(settings);
  const stop = stopRequested();
  try {
    await seed(platform);
    const app = await buildApp(platform);
    const port = await listen(app, settings);
    if (mode !== 'production') console.log(welcome(mode, port));
    setInterval(
      () => tidy(platform).catch((err) => platform.log.warn({ err }, 'Tidying failed')),
      TIDY_EVERY_MS,
    );

    await stop;
    platform.log.info('Stopping');
    await drain(app, mode);
  } finally {
    await platform.close();
  }
}
