import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Contribution, ContributorInput } from '@tiebeam/contracts';
import { addContributor, confirmContributor, fetchContributionPage, removeContributor } from '../lib/api/contributors';
import { contributorKeys } from '../lib/queryKeys/contributors';
import { portfolioKeys } from '../lib/queryKeys/portfolio';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useContributionPages(userId: string): PagedQuery<Contribution> {
  const { api } = useSession();
  return usePagedQuery(contributorKeys.getContributionsKey(userId), (cursor) =>
    fetchContributionPage(api, userId, cursor),
  );
}

export function useAddContributor(projectId: string): UseMutationResult<void, Error, ContributorInput> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input) => addContributor(api, projectId, input),
    // After a 409 too, which means that the team on this phone is out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: portfolioKeys.getProjectKey(projectId) }),
  });
}

/** "remove" also declines or withdraws a pending request. */
export function useContributorAction(contributorId: string): UseMutationResult<void, Error, 'confirm' | 'remove'> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (action) =>
      action === 'confirm' ? confirmContributor(api, contributorId) : removeContributor(api, contributorId),
    onError: showError,
    // The project, the profile and Activity all show the entry. A 404 means that the other side removed it.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
