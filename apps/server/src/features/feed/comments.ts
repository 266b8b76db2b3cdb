import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Comment, Draft } from '@veteran-fitness/core/schemas/community';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import { comments, posts } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { checkResent, visibleTo, withAuthorName } from '../community/authored';
import { sendNotice } from '../notices/notices';
import { lockPost, lockPostOfComment } from './locks';
import { requireOwn } from './ownership';
import { postSeenBy } from './posts';

async function readComment(db: Database, id: string): Promise<Comment> {
  const [comment] = await db.select(withAuthorName(comments)).from(comments).where(eq(comments.id, id));
  if (!comment) throw notFound('comment');
  return comment;
}

/** Oldest first. */
export async function listComments(
  db: Database,
  viewerId: string,
  postId: string,
  query: { limit: number; cursor?: string },
): Promise<Page<Comment>> {
  const paging = keyset([comments.created_at, comments.id], query, 'asc');
  if ((await db.$count(posts, postSeenBy(viewerId, postId))) === 0) throw notFound('post');
  const rows = await db
    .select(withAuthorName(comments))
    .from(comments)
    .where(and(eq(comments.post_id, postId), paging.where, visibleTo(viewerId, comments)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

export function createComment(
  db: Database,
  authorId: string,
  postId: string,
  draft: Draft,
): Promise<Comment> {
  return db.transaction(async (tx) => {
    const post = await lockPost(tx, postSeenBy(authorId, postId));
    if (!post) throw notFound('post');
    const [created] = await tx
      .insert(comments)
      .values({ ...draft, post_id: postId, author_id: authorId })
      .onConflictDoNothing()
      .returning(withAuthorName(comments));
    if (!created) {
      await checkResent(tx, comments, authorId, draft);
      return readComment(tx, draft.id!);
    }
    if (post.author_id !== authorId) {
      await sendNotice(tx, {
        user_id: post.author_id,
        kind: 'reply',
        body: `New reply from ${created.author_name}.`,
        post_id: postId,
        comment_id: created.id,
      });
    }
    return created;
  });
}

export async function editComment(
  { db, now }: Platform,
  authorId: string,
  id: string,
  body: string,
): Promise<Comment> {
  await requireOwn(db, 'comment', id, authorId);
  await db
    .update(comments)
    .set({ body, edited_at: now().toISOString() })
    .where(and(eq(comments.id, id), ne(comments.body, body)));
  return readComment(db, id);
}

export async function deleteComment(db: Database, authorId: string, id: string): Promise<void> {
  await requireOwn(db, 'comment', id, authorId);
  await db.transaction(async (tx) => {
    await lockPostOfComment(tx, id);
    await tx.delete(comments).where(eq(comments.id, id));
  });
}
