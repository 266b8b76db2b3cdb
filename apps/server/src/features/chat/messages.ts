import { countOf, LIMITS } from '@veteran-fitness/core/contract';
import type { Page } from '@veteran-fitness/core/schemas/common';
import type { ChatMessage, Draft, RoomEvent } from '@veteran-fitness/core/schemas/community';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset, rowsAfter } from '../../platform/database/paging';
import { chatMessages } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import type { Topic } from '../../platform/events';
import type { Limit } from '../../platform/limiter';
import type { Platform } from '../../platform/platform';
import { checkResent, visibleTo, withAuthorName } from '../community/authored';

export const CHAT: Topic<RoomEvent> = { name: 'chat' };

const ORDER = [chatMessages.created_at, chatMessages.id];
const CHAT_LIMIT: Limit = {
  name: 'chat',
  max: LIMITS.chatMessagesPerWindow,
  window: LIMITS.chatWindowSec,
  refusal: ({ seconds }) =>
    `You can send ${LIMITS.chatMessagesPerWindow} messages in ${LIMITS.chatWindowSec} seconds. Try again in ${countOf(seconds, 'second')}.`,
};

export async function readMessage(db: Database, id: string): Promise<ChatMessage> {
  const [message] = await db
    .select(withAuthorName(chatMessages))
    .from(chatMessages)
    .where(eq(chatMessages.id, id));
  if (!message) throw notFound('message');
  return message;
}

async function olderThan(db: Database, id: string): Promise<SQL> {
  const { created_at } = await readMessage(db, id);
  return rowsAfter(ORDER, [created_at, id], 'desc');
}

/** Newest first. */
export async function listMessages(
  db: Database,
  viewerId: string,
  { before, ...query }: { limit: number; cursor?: string; before?: string },
): Promise<Page<ChatMessage>> {
  const paging = keyset(ORDER, query);
  const older = before ? await olderThan(db, before) : undefined;
  const rows = await db
    .select(withAuthorName(chatMessages))
    .from(chatMessages)
    .where(and(paging.where, older, visibleTo(viewerId, chatMessages)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

/** Stores the message and tells the room. Returns false for a draft that had already been sent. */
export async function sendMessage(
  { db, events, limiter }: Platform,
  authorId: string,
  { id, body }: Draft,
): Promise<boolean> {
  const use = await limiter.take(CHAT_LIMIT, authorId);
  const isNew = await db.transaction(async (tx) => {
    const [message] = await tx
      .insert(chatMessages)
      .values({ id, body, author_id: authorId })
      .onConflictDoNothing()
      .returning(withAuthorName(chatMessages));
    if (message) await events.publish(CHAT, { type: 'message', message }, tx);
    else await checkResent(tx, chatMessages, authorId, { id, body });
    return message !== undefined;
  });
  if (!isNew) await use.refund();
  return isNew;
}
