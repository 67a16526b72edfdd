import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Post } from '@tiebeam/contracts';
import { getVisibleData, mapPagedItems, type PagedData } from './queryData';
import { postKeys } from './queryKeys/posts';

type CachedQuery<Data> = { queryKey: QueryKey; data: Data; updatedAt: number };

/** Omits a query that the server has refused, because writing to it would show its data again. */
function listCachedQueries<Data>(queryClient: QueryClient, keyPrefix: QueryKey): CachedQuery<Data>[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
  return queries
    .filter(({ state }) => getVisibleData(state) !== undefined)
    .map(({ queryKey, state }) => ({ queryKey, data: state.data as Data, updatedAt: state.dataUpdatedAt }));
}

/** Keeps each query's `updatedAt`, so that a local change does not postpone its next refetch. */
function updateCachedQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateData: (data: Data) => Data | undefined,
): void {
  for (const { queryKey, data, updatedAt } of listCachedQueries<Data>(queryClient, keyPrefix)) {
    queryClient.setQueryData(queryKey, updateData(data), { updatedAt });
  }
}

/** Returns the post with the viewer's like set to `isLiked`. Idempotent. */
export function applyLike(post: Post, isLiked: boolean): Post {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

export function setCachedLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
  updateCachedQueries<Post>(queryClient, postKeys.getPostKey(postId), (post) => applyLike(post, isLiked));
  updateCachedQueries<PagedData<Post>>(queryClient, postKeys.lists, (data) =>
    mapPagedItems(data, (post) => (post.id === postId ? applyLike(post, isLiked) : post)),
  );
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
  updateCachedQueries<PagedData<Post>>(queryClient, postKeys.lists, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.filter((post) => post.id !== postId) })),
  }));
}

/** Puts a new post first in the feed and in its Chapter's list. */
export function prependListedPost(queryClient: QueryClient, post: Post): void {
  function prependPost(data: PagedData<Post>): PagedData<Post> {
    const pages = data.pages.map((page, index) => (index === 0 ? { ...page, items: [post, ...page.items] } : page));
    return { ...data, pages };
  }

  // A refetch may have listed the post already.
  removeListedPost(queryClient, post.id);
  updateCachedQueries(queryClient, postKeys.feed, prependPost);
  if (post.chapterId) updateCachedQueries(queryClient, postKeys.getChapterPostsKey(post.chapterId), prependPost);
}
