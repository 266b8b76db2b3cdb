import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';
import { ACCESS_CHANGED, type Caller } from '../../platform/callers';
import type { Database } from '../../platform/database/connection';
import { accounts, tokens } from '../../platform/database/schema';
import type { Platform } from '../../platform/platform';

// Keyboards differ in how they spell an accented letter.
const normalised = (password: string): string => password.normalize('NFKC');

/** Replacing a password also signs out the member's other devices. */
export async function setPassword({ db, events }: Platform, caller: Caller, password: string): Promise<void> {
  const password_hash = await hash(normalised(password));
  await db.transaction(async (tx) => {
    await tx.update(accounts).set({ password_hash }).where(eq(accounts.id, caller.id));
    if (!caller.has_password) return;
    await tx.delete(tokens).where(and(eq(tokens.user_id, caller.id), ne(tokens.hash, caller.token_hash)));
    await events.publish(ACCESS_CHANGED, { user_id: caller.id }, tx);
  });
}

export async function isPassword(db: Database, email: string, password: string): Promise<boolean> {
  const [account] = await db
    .select({ hash: accounts.password_hash })
    .from(accounts)
    .where(eq(accounts.email, email));
  if (account?.hash) return verify(account.hash, normalised(password));
  // The same work, so that the time taken doesn't show who has an account.
  await hash(password);
  return false;
}
