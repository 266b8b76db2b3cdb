import type { ReportTarget } from '@veteran-fitness/core/contract';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import { eq } from 'drizzle-orm';
import { notFound } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { CHAT } from '../chat/messages';
import { lockPostOfComment } from '../feed/locks';
import { AUTHORED_TABLES, withAuthorName } from './authored';

/**
 * Hides a post, comment or chat message, or shows it again, and returns it. Counts follow, and open chats are told.
 * `db` may be a transaction, in which this should be the first write.
 *
 * A suspension needs nothing like it: each request and each chat message reads `profiles.suspended` afresh.
 */
export function setHidden(
  { db, events }: Pick<Platform, 'db' | 'events'>,
  type: ReportTarget,
  id: string,
  hidden: boolean,
): Promise<Authored> {
  const table = AUTHORED_TABLES[type];
  return db.transaction(async (tx) => {
    if (type === 'comment') await lockPostOfComment(tx, id);
    const [item] = await tx
      .update(table)
      .set({ hidden })
      .where(eq(table.id, id))
      .returning(withAuthorName(table));
    if (!item) throw notFound(type);
    if (type === 'message') {
      await events.publish(
        CHAT,
        hidden ? { type: 'hidden', id: item.id } : { type: 'message', message: item },
        tx,
      );
    }
    return item;
  });
}
