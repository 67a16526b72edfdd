import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Recommendation, RecommendationInput } from '@tiebeam/contracts';
import {
  createRecommendation,
  deleteRecommendation,
  fetchAuthoredRecommendation,
  fetchRecommendationPage,
  saveRecommendationHidden,
  updateRecommendation,
} from '../lib/api/recommendations';
import { recommendationKeys } from '../lib/queryKeys/people';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

function useInvalidateRecommendations(subjectId: string): () => void {
  const { queryClient } = useSession();
  return () => void queryClient.invalidateQueries({ queryKey: recommendationKeys.getSubjectKey(subjectId) });
}

export function useRecommendationPages(subjectId: string): PagedQuery<Recommendation> {
  const { api } = useSession();
  return usePagedQuery(recommendationKeys.getPagesKey(subjectId), (cursor) =>
    fetchRecommendationPage(api, subjectId, cursor),
  );
}

/** The user's own recommendation of the subject, or null. */
export function useAuthoredRecommendation(subjectId: string): UseQueryResult<Recommendation | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: recommendationKeys.getAuthoredKey(subjectId),
    queryFn: () => fetchAuthoredRecommendation(api, subjectId),
  });
}

/** Updates the recommendation with `recommendationId`, or creates one when it is undefined. */
export function useSaveRecommendation(
  subjectId: string,
  recommendationId: string | undefined,
): UseMutationResult<Recommendation, Error, RecommendationInput> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input) =>
      recommendationId
        ? updateRecommendation(api, recommendationId, input)
        : createRecommendation(api, { ...input, subjectId }),
    onSuccess(recommendation) {
      queryClient.setQueryData(recommendationKeys.getAuthoredKey(subjectId), recommendation);
    },
    // After a 409 too, so that the next attempt updates the recommendation that already exists.
    onSettled: useInvalidateRecommendations(subjectId),
  });
}

export function useDeleteRecommendation(subjectId: string): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSession();
  const { showToast, showError } = useOverlay();
  return useMutation({
    mutationFn: (recommendationId) => deleteRecommendation(api, recommendationId),
    onSuccess() {
      queryClient.setQueryData(recommendationKeys.getAuthoredKey(subjectId), null);
      showToast('Recommendation deleted');
    },
    onError: showError,
    onSettled: useInvalidateRecommendations(subjectId),
  });
}

export function useSetRecommendationHidden({ id, subjectId }: Recommendation): UseMutationResult<void, Error, boolean> {
  const { api } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (hidden) => saveRecommendationHidden(api, id, hidden),
    onError: showError,
    onSettled: useInvalidateRecommendations(subjectId),
  });
}
