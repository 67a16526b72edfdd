import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Post, PostInput } from '@tiebeam/contracts';
import { createPost, deletePost, fetchChapterPostPage, fetchFeedPage, fetchPost } from '../lib/api/posts';
import { findListedItem } from '../lib/listedItems';
import { prependListedPost, removeListedPost } from '../lib/postCache';
import { postKeys } from '../lib/queryKeys/posts';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFeed(): PagedQuery<Post> {
  const { api } = useSession();
  return usePagedQuery(postKeys.feed, (cursor) => fetchFeedPage(api, cursor));
}

export function useChapterPosts(chapterId: string): PagedQuery<Post> {
  const { api } = useSession();
  return usePagedQuery(postKeys.getChapterPostsKey(chapterId), (cursor) =>
    fetchChapterPostPage(api, chapterId, cursor),
  );
}

/** Starts from a list's copy of the post, so a listed post opens at once, and offline too. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: postKeys.getPostKey(postId),
    queryFn: () => fetchPost(api, postId),
    initialData: () => findListedItem<Post>(queryClient, postKeys.lists, postId),
    initialDataUpdatedAt: 0,
  });
}

type PostDraft = { fields: Omit<PostInput, 'photoKeys'>; photos: DraftPhoto[] };

export function usePublishPost(): UseMutationResult<Post, Error, PostDraft> {
  const { api, photoUploader, queryClient } = useSession();
  return useMutation({
    mutationFn: ({ fields, photos }) =>
      photoUploader.submitWithPhotos(photos, (photoKeys) => createPost(api, { ...fields, photoKeys })),
    onSuccess(post) {
      prependListedPost(queryClient, post);
      void queryClient.invalidateQueries({ queryKey: postKeys.lists });
    },
  });
}

export function useDeletePost(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (postId) => deletePost(api, postId),
    onSuccess: (_result, postId) => removeListedPost(queryClient, postId),
    onError: showError,
    // After a 404 too, which means that the post was already deleted.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: postKeys.all }),
  });
}
