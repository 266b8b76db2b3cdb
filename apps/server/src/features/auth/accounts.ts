import { randomBytes } from 'node:crypto';
import type { SignInReply } from '@veteran-fitness/core/schemas/account';
import { eq } from 'drizzle-orm';
import { sha256, STAND_IN_TOKEN_PREFIX } from '../../platform/callers';
import type { Database } from '../../platform/database/connection';
import { accounts, profiles, tokens } from '../../platform/database/schema';
import type { Mode } from '../../platform/settings';

/** The id of the address's account, which is made if there is none. */
export async function ensureAccount(db: Database, email: string): Promise<string> {
  const [account] = await db
    .insert(accounts)
    .values({ email })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  return account!.id;
}

/** For an address whose owner has proved themselves. */
export function signIn(db: Database, mode: Mode, email: string): Promise<SignInReply> {
  const access_token =
    mode === 'local' ? STAND_IN_TOKEN_PREFIX + sha256(email) : randomBytes(32).toString('base64url');
  return db.transaction(async (tx) => {
    const user_id = await ensureAccount(tx, email);
    await tx
      .insert(tokens)
      .values({ hash: sha256(access_token), user_id })
      .onConflictDoNothing();
    return {
      access_token,
      user_id,
      profile_exists: (await tx.$count(profiles, eq(profiles.id, user_id))) > 0,
    };
  });
}
