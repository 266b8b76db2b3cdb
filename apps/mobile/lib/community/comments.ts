import type { QueryClient } from '@tanstack/react-query';
import { LIMITS } from '@veteran-fitness/core/contract';
import type { Comment, Draft } from '@veteran-fitness/core/schemas/community';
import { api } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/query-keys';
import { cachedItem, changeItems, usePaged } from './paged';
import { changeCachedPost, postPath } from './posts';

const commentsKey = (postId: string): string[] => [...queryKeys.comments, postId];

export function useComments(postId: string): ReturnType<typeof usePaged<Comment>> {
  return usePaged<Comment>(commentsKey(postId), `${postPath(postId)}/comments`, LIMITS.pageSize);
}

function changeCount(client: QueryClient, { post_id, hidden }: Comment, change: 1 | -1): void {
  if (hidden) return;
  changeCachedPost(client, post_id, (post) => ({ ...post, comment_count: post.comment_count + change }));
}

export async function createComment(client: QueryClient, postId: string, draft: Draft): Promise<void> {
  const { data } = await api.post<Comment>(`${postPath(postId)}/comments`, draft);
  // A retry may find that the first try arrived, and has been read since.
  if (cachedItem(client, commentsKey(postId), data.id)) return;
  changeItems<Comment>(client, commentsKey(postId), (page, { isLast }) => (isLast ? [...page, data] : page));
  changeCount(client, data, 1);
}

export async function editComment(client: QueryClient, id: string, body: string): Promise<void> {
  const { data } = await api.patch<Comment>(`/comments/${id}`, { body });
  changeItems<Comment>(client, commentsKey(data.post_id), (page) =>
    page.map((comment) => (comment.id === id ? data : comment)),
  );
}

export async function deleteComment(client: QueryClient, comment: Comment): Promise<void> {
  await api.delete(`/comments/${comment.id}`);
  changeItems<Comment>(client, commentsKey(comment.post_id), (page) =>
    page.filter(({ id }) => id !== comment.id),
  );
  changeCount(client, comment, -1);
}
