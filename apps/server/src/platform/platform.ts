import { randomBytes } from 'node:crypto';
import { createCallerFinder, type FindCaller } from './callers';
import type { Database } from './database/connection';
import { connectEmbedded } from './database/embedded';
import { connectPostgres } from './database/postgres';
import { installation } from './database/schema';
import { StartError } from './errors';
import { createEvents, type Events } from './events';
import { createLimiter, type Limiter } from './limiter';
import { createLog, type Log } from './log';
import { createMailer, type SendMail } from './mail';
import { createMediaStore, type MediaStore } from './media-store';
import { createModel, type Model } from './model';
import type { Mode, Settings } from './settings';

/** All that a feature may use of the world outside it. */
export interface Platform {
  settings: Settings;
  log: Log;
  /** The clock, which tests move. */
  now(): Date;
  db: Database;
  events: Events;
  limiter: Limiter;
  media: MediaStore;
  /** Null when the operator has connected none. */
  model: Model | null;
  sendMail: SendMail;
  findCaller: FindCaller;
  close(): Promise<void>;
}

/** Records the mode in a new database, refuses one made in the other mode, and returns its secret. */
async function claimDatabase(db: Database, runMode: Mode): Promise<string> {
  const mode = runMode === 'production' ? 'production' : 'local';
  await db
    .insert(installation)
    .values({ mode, secret: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  const [found] = await db.select().from(installation);
  if (found?.mode !== mode) {
    throw new StartError(
      `This database was made in ${found?.mode} mode, so ${mode} mode can't use it. Set DATABASE_URL to another one.`,
    );
  }
  return found.secret;
}

/** Connects to the database and migrates it. */
export async function openPlatform(
  settings: Settings,
  { log = createLog(settings), now = () => new Date() }: Partial<Pick<Platform, 'log' | 'now'>> = {},
): Promise<Platform> {
  const connection = settings.DATABASE_URL
    ? await connectPostgres(settings.DATABASE_URL, log)
    : await connectEmbedded(settings.DATA_DIR, log);
  const { db, close } = connection;
  try {
    const secret = await claimDatabase(db, settings.mode);
    return {
      settings,
      log,
      now,
      db,
      close,
      events: await createEvents(connection, log),
      limiter: createLimiter(db, now),
      media: createMediaStore(settings.MEDIA_DIR, secret, now),
      model: createModel(settings, log),
      sendMail: createMailer(settings),
      findCaller: createCallerFinder(db, settings.mode),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
