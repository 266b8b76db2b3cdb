import type { Page } from '@veteran-fitness/core/schemas/common';
import type { Draft, LikeState, Post } from '@veteran-fitness/core/schemas/community';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { keyset } from '../../platform/database/paging';
import { likes, posts } from '../../platform/database/schema';
import { notFound } from '../../platform/errors';
import type { Platform } from '../../platform/platform';
import { checkResent, visibleTo, withAuthorName } from '../community/authored';
import { lockPost } from './locks';
import { requireOwn } from './ownership';

function selectPosts(db: Database, viewerId: string) {
  const liked = sql<boolean>`EXISTS (SELECT FROM ${likes} WHERE post_id = ${posts}.id AND user_id = ${viewerId})`;
  return db.select({ ...withAuthorName(posts), liked }).from(posts);
}

export function postSeenBy(viewerId: string, id: string): SQL {
  return and(eq(posts.id, id), visibleTo(viewerId, posts))!;
}

export async function listPosts(
  db: Database,
  viewerId: string,
  query: { limit: number; cursor?: string },
): Promise<Page<Post>> {
  const paging = keyset([posts.created_at, posts.id], query);
  const rows = await selectPosts(db, viewerId)
    .where(and(paging.where, visibleTo(viewerId, posts)))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows);
}

export async function readPost(db: Database, viewerId: string, id: string): Promise<Post> {
  const [post] = await selectPosts(db, viewerId).where(postSeenBy(viewerId, id));
  if (!post) throw notFound('post');
  return post;
}

export async function createPost(db: Database, authorId: string, draft: Draft): Promise<Post> {
  const [created] = await db
    .insert(posts)
    .values({ ...draft, author_id: authorId })
    .onConflictDoNothing()
    .returning(withAuthorName(posts));
  if (created) return { ...created, liked: false };
  await checkResent(db, posts, authorId, draft);
  return readPost(db, authorId, draft.id!);
}

/** A milestone keeps its type and value, so only the words beside it can change. */
export async function editPost(
  { db, now }: Platform,
  authorId: string,
  id: string,
  body: string,
): Promise<Post> {
  await requireOwn(db, 'post', id, authorId);
  await db
    .update(posts)
    .set({ body, edited_at: now().toISOString() })
    .where(and(eq(posts.id, id), ne(posts.body, body)));
  return readPost(db, authorId, id);
}

export async function deletePost(db: Database, authorId: string, id: string): Promise<void> {
  await requireOwn(db, 'post', id, authorId);
  await db.transaction(async (tx) => {
    await lockPost(tx, eq(posts.id, id));
    await tx.delete(posts).where(eq(posts.id, id));
  });
}

/** Says what the like should be, so a repeated request changes nothing. */
export function setLiked(db: Database, memberId: string, id: string, liked: boolean): Promise<LikeState> {
  return db.transaction(async (tx) => {
    const post = await lockPost(tx, postSeenBy(memberId, id));
    if (!post) throw notFound('post');
    const changed = await (
      liked
        ? tx.insert(likes).values({ post_id: id, user_id: memberId }).onConflictDoNothing()
        : tx.delete(likes).where(and(eq(likes.post_id, id), eq(likes.user_id, memberId)))
    ).returning();
    return { liked, like_count: post.like_count + (liked ? changed.length : -changed.length) };
  });
}
