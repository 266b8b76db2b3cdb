import { eq, inArray, sql } from 'drizzle-orm';
import { ACCESS_CHANGED, type Caller } from '../../platform/callers';
import type { Database } from '../../platform/database/connection';
import { accounts, limits, signInCodes } from '../../platform/database/schema';
import type { Platform } from '../../platform/platform';

const DELETION_LOCK = sql`hashtext('account-deletion')`;

/** Call it first in a transaction that locks rows of more than one member. Such transactions don't wait for each other. */
export async function holdOffAccountDeletion(tx: Database): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock_shared(${DELETION_LOCK})`);
}

/** The schema's cascades remove all that the member made, and its triggers correct other posts' counts. */
export async function deleteAccount({ db, events }: Platform, { id, email }: Caller): Promise<void> {
  await db.transaction(async (tx) => {
    // Two members who liked each other's posts would deadlock if deleted at once.
    await tx.execute(sql`SELECT pg_advisory_xact_lock(${DELETION_LOCK})`);
    await tx.delete(accounts).where(eq(accounts.id, id));
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.delete(limits).where(inArray(limits.subject, [id, email]));
    await events.publish(ACCESS_CHANGED, { user_id: id }, tx);
  });
}
