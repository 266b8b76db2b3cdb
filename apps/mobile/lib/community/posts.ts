import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Draft, LikeState, Post } from '@veteran-fitness/core/schemas/community';
import { api } from '@/lib/api/client';
import { refusalOf } from '@/lib/api/errors';
import { queryKeys } from '@/lib/api/query-keys';
import { cachedItem, changeCached, changeItems, usePaged } from './paged';

const PAGE_SIZE = 30;

export const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;
const postKey = (id: string): string[] => [...queryKeys.post, id];

export function isGone(error: unknown): boolean {
  return refusalOf(error)?.code === 'not_found';
}

export function useFeed(): ReturnType<typeof usePaged<Post>> {
  return usePaged<Post>(queryKeys.feed, '/posts', PAGE_SIZE);
}

export function usePost(id: string): UseQueryResult<Post> {
  const client = useQueryClient();
  return useQuery({
    queryKey: postKey(id),
    queryFn: async () => (await api.get<Post>(postPath(id))).data,
    initialData: () => cachedItem<Post>(client, queryKeys.feed, id),
  });
}

/** In the feed and on its own page. */
export function changeCachedPost(client: QueryClient, id: string, change: (post: Post) => Post): void {
  changeCached(client, postKey(id), change);
  changeItems<Post>(client, queryKeys.feed, (posts) =>
    posts.map((post) => (post.id === id ? change(post) : post)),
  );
}

export async function createPost(client: QueryClient, draft: Draft): Promise<void> {
  const { data } = await api.post<Post>('/posts', draft);
  changeItems<Post>(client, queryKeys.feed, (posts, { isFirst }) => (isFirst ? [data, ...posts] : posts));
}

export async function editPost(client: QueryClient, id: string, body: string): Promise<void> {
  const { data } = await api.patch<Post>(postPath(id), { body });
  changeCachedPost(client, id, () => data);
}

export async function deletePost(client: QueryClient, id: string): Promise<void> {
  await api.delete(postPath(id));
  changeItems<Post>(client, queryKeys.feed, (posts) => posts.filter((post) => post.id !== id));
}

/** Shows a tap at once. Taps reach the server in order, and a failed one falls back to what the server last said. */
export function useLike(post: Post): LikeState & { toggle: () => void; error: Error | null } {
  const client = useQueryClient();
  const { mutate, isPending, variables, error } = useMutation({
    scope: { id: `like ${post.id}` },
    mutationFn: async (liked: boolean) =>
      (await api.request<LikeState>({ method: liked ? 'PUT' : 'DELETE', url: `${postPath(post.id)}/like` }))
        .data,
    onSuccess: (state) => changeCachedPost(client, post.id, (cached) => ({ ...cached, ...state })),
  });
  const liked = isPending ? variables : post.liked;
  const like_count = post.like_count + Number(liked) - Number(post.liked);
  return { liked, like_count, error, toggle: () => mutate(!liked) };
}
