import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { comments, posts, type PostRow } from '../../platform/database/schema';
import { holdOffAccountDeletion } from '../profile/delete-account';

/**
 * A like or comment changes its post's counts, and deleting a post or an account takes the same rows in the
 * opposite order. So every such write locks the post first, and none can deadlock.
 */
export async function lockPost(tx: Database, which: SQL | undefined): Promise<PostRow | undefined> {
  await holdOffAccountDeletion(tx);
  const [post] = await tx.select().from(posts).where(which).for('no key update');
  return post;
}

export async function lockPostOfComment(tx: Database, commentId: string): Promise<void> {
  const postId = tx.select({ id: comments.post_id }).from(comments).where(eq(comments.id, commentId));
  await lockPost(tx, inArray(posts.id, postId));
}
