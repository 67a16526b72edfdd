import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

/** Shows a failure as a toast. Refetches `affectedKey` after a failure too, since another admin may have acted first. */
export function useChapterMutation<Result, Variables>(
  affectedKey: QueryKey,
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn,
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: affectedKey }),
  });
}
