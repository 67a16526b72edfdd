import { useMutation, useMutationState } from '@tanstack/react-query';
import type { Post } from '@tiebeam/contracts';
import { saveLike } from '../lib/api/posts';
import { isAccessError } from '../lib/errors';
import { applyLike, setCachedLike } from '../lib/postCache';
import { postKeys } from '../lib/queryKeys/posts';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

type PostLike = Pick<Post, 'isLiked' | 'likeCount'> & { toggleLike(): void };

/**
 * Shows the latest pending toggle over the cached post, wherever the post appears. The cache holds only
 * confirmed likes, so a failed toggle rolls back by ending, and a refetch cannot undo a pending one.
 */
export function usePostLike(post: Post): PostLike {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  const mutationKey = ['postLike', post.id];

  const { mutate } = useMutation({
    mutationKey,
    // Mutations that share a scope run in order, so the server ends at the last toggle.
    scope: { id: mutationKey.join(':') },
    mutationFn: (isLiked: boolean) => saveLike(api, post.id, isLiked),
    async onSuccess(_result, isLiked) {
      setCachedLike(queryClient, post.id, isLiked);
      // A fetch in flight overwrites the cache with older data. This waits for it and starts no other.
      await queryClient.refetchQueries({ queryKey: postKeys.all, fetchStatus: 'fetching' }, { cancelRefetch: false });
      setCachedLike(queryClient, post.id, isLiked);
    },
    onError(error) {
      showError(error);
      if (isAccessError(error)) void queryClient.invalidateQueries({ queryKey: postKeys.all });
    },
  });

  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as boolean,
  });
  const { isLiked, likeCount } = applyLike(post, pendingValues.at(-1) ?? post.isLiked);
  return { isLiked, likeCount, toggleLike: () => mutate(!isLiked) };
}
