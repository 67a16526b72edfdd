import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Chapter, ChapterInput, ChapterSummary } from '@tiebeam/contracts';
import {
  acceptInvitation,
  createChapter,
  deleteChapter,
  deleteMembership,
  fetchChapter,
  fetchChapterPage,
  updateChapter,
} from '../lib/api/chapters';
import { findListedItem } from '../lib/listedItems';
import { chapterKeys } from '../lib/queryKeys/chapters';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

// The mutations invalidate every query, because memberships decide which posts and profiles are visible.

/** The user's Chapters and pending invitations. */
export function useChapters(): PagedQuery<ChapterSummary> {
  const { api } = useSession();
  return usePagedQuery(chapterKeys.list, (cursor) => fetchChapterPage(api, cursor));
}

export function useChapter(chapterId: string): UseQueryResult<ChapterSummary> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: chapterKeys.getChapterKey(chapterId),
    queryFn: () => fetchChapter(api, chapterId),
    initialData: () => findListedItem<ChapterSummary>(queryClient, chapterKeys.list, chapterId),
    initialDataUpdatedAt: 0,
  });
}

/** Reads a Chapter past the cache, for a decision that must not rest on an old member count. */
export function useFetchLatestChapter(): UseMutationResult<ChapterSummary, Error, string> {
  const { api } = useSession();
  const { showError } = useOverlay();
  return useMutation({ mutationFn: (chapterId) => fetchChapter(api, chapterId), onError: showError });
}

/** Updates the Chapter with `chapterId`, or creates one when it is undefined. */
export function useSaveChapter(chapterId: string | undefined): UseMutationResult<Chapter, Error, ChapterInput> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input) => (chapterId ? updateChapter(api, chapterId, input) : createChapter(api, input)),
    onSuccess(chapter) {
      queryClient.setQueryData(chapterKeys.getChapterKey(chapter.id), chapter);
      void queryClient.invalidateQueries();
    },
  });
}

export function useAcceptInvitation(): UseMutationResult<Chapter, Error, string> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (chapterId) => acceptInvitation(api, chapterId),
    onSuccess: (chapter) => queryClient.setQueryData(chapterKeys.getChapterKey(chapter.id), chapter),
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Also declines an invitation. */
export function useLeaveChapter(): UseMutationResult<void, Error, string> {
  const { api, queryClient, userId } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (chapterId) => deleteMembership(api, chapterId, userId),
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useDeleteChapter(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (chapterId) => deleteChapter(api, chapterId),
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
