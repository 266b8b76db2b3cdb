import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { forbidden, notFound } from '../../platform/errors';
import { AUTHORED_TABLES, visibleTo } from '../community/authored';

/** A 404 for what the member can't see, and a 403 for what is someone else's. */
export async function requireOwn(
  db: Database,
  type: 'post' | 'comment',
  id: string,
  memberId: string,
): Promise<void> {
  const table = AUTHORED_TABLES[type];
  const [found] = await db
    .select({ author_id: table.author_id })
    .from(table)
    .where(and(eq(table.id, id), visibleTo(memberId, table)));
  if (!found) throw notFound(type);
  if (found.author_id !== memberId) throw forbidden(`You can only change your own ${type}s.`);
}
