import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database } from './database/connection';
import { accounts, installation, profiles, tokens, type ProfileRow } from './database/schema';
import type { Topic } from './events';
import type { Mode } from './settings';

export const STAND_IN_TOKEN_PREFIX = 'local.';

/** A member signed out, changed password or was deleted, so their open sockets must check their tokens. */
export const ACCESS_CHANGED: Topic<{ user_id: string }> = { name: 'access-changed' };

export interface Caller {
  id: string;
  email: string;
  has_password: boolean;
  token_hash: string;
  /** Null until onboarding is done. */
  profile: ProfileRow | null;
  /** Read with the token, so that checking a cached catalogue costs no further query. */
  catalogue_version: string;
}

export type FindCaller = (token: string) => Promise<Caller | undefined>;

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function createCallerFinder(db: Database, mode: Mode): FindCaller {
  const query = db
    .select({
      id: accounts.id,
      email: accounts.email,
      has_password: sql<boolean>`${accounts.password_hash} IS NOT NULL`,
      token_hash: tokens.hash,
      profile: profiles,
      catalogue_version: sql<string>`(SELECT catalogue_version FROM ${installation})`,
    })
    .from(tokens)
    .innerJoin(accounts, eq(accounts.id, tokens.user_id))
    .leftJoin(profiles, eq(profiles.id, accounts.id))
    .where(eq(tokens.hash, sql.placeholder('hash')))
    .prepare('find_caller');

  return async (token) => {
    // Anyone can work out a stand-in token, and a database opened with --lan may hold some.
    if (mode !== 'local' && token.startsWith(STAND_IN_TOKEN_PREFIX)) return undefined;
    const [caller] = await query.execute({ hash: sha256(token) });
    return caller;
  };
}
